import { useTranslation } from 'react-i18next';

/**
 * Returns a function that translates a react-hook-form error. Its message is a key of `fields`,
 * or already translated when its type is 'server'.
 */
export function useFieldErrorText() {
  const { t } = useTranslation();
  return (error) => {
    if (!error) return undefined;
    return error.type === 'server' ? error.message : t(`fields:${error.message}`, error.params);
  };
}
