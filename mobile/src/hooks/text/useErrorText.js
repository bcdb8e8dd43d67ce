import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns a function from an error or an error code to the user's text, or null for no error. */
export function useErrorText() {
  const { t } = useTranslation();

  return useCallback(
    (error) => {
      if (!error) return null;
      const { code, details = {} } = typeof error === 'string' ? { code: error } : error;
      const text = t([`errors:${code}`, 'errors:internal'], details);
      if (code !== 'invalid_input' || details.cause === 'invalid') return text;
      return `${text} ${t(`fields:${details.cause}`, { ...details, defaultValue: '' })}`.trim();
    },
    [t],
  );
}
