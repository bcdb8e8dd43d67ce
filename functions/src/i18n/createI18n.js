import { DEFAULT_LANGUAGE } from '@dasti/domain/languages';
import { createInstance } from 'i18next';

export function createI18n(resources) {
  const i18n = createInstance();
  i18n.init({
    initAsync: false,
    fallbackLng: DEFAULT_LANGUAGE,
    // The output is plain text, PDF text or a CSV cell, never HTML.
    interpolation: { escapeValue: false },
    resources,
  });
  return i18n;
}
