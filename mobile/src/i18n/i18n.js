import './polyfills';
import { DEFAULT_LANGUAGE } from '@dasti/domain/languages';
import { FORMATTERS } from '@dasti/domain/locales/formatters';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { SIGNED_OUT_RESOURCES } from './signedOutResources';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: SIGNED_OUT_RESOURCES,
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: 'ui',
  initAsync: false,
  interpolation: { escapeValue: false },
  react: { useSuspense: false },
});

for (const [name, formatter] of Object.entries(FORMATTERS)) {
  i18n.services.formatter.add(name, formatter);
}

/** Merges `{ language: { namespace: translations } }` into the loaded translations. */
export function addResources(resources) {
  for (const [language, namespaces] of Object.entries(resources)) {
    for (const [namespace, translations] of Object.entries(namespaces)) {
      i18n.addResourceBundle(language, namespace, translations);
    }
  }
}
