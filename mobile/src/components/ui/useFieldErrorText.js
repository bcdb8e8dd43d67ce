import { useTranslation } from 'react-i18next';

/** Returns a function that translates a react-hook-form error, whose message is a key of `fields`. */
export function useFieldErrorText() {
  const { t } = useTranslation();
  return (error) => (error ? t(`fields:${error.message}`, error.params) : undefined);
}
