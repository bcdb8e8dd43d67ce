import './polyfills';
import { DEFAULT_LANGUAGE } from '@dasti/domain/languages';
import { FORMATTERS } from '@dasti/domain/locales/formatters';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { SIGNED_OUT_RESOURCES } from './signedOutResources';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: {},
  lng: DEFAULT_LANGUAGE,
  // A test checks that both languages have every text.
  fallbackLng: false,
  defaultNS: 'ui',
  initAsync: false,
  interpolation: { escapeValue: false },
  react: { useSuspense: false },
});

for (const [name, formatter] of Object.entries(FORMATTERS)) {
  i18n.services.formatter.add(name, formatter);
}

const registeredResources = [];

function loadLanguage(resources, language) {
  for (const [namespace, translations] of Object.entries(resources[language]())) {
    i18n.addResourceBundle(language, namespace, translations, false, false, { skipCopy: true });
  }
}

i18n.on('languageChanging', (language) => {
  registeredResources.forEach((resources) => loadLanguage(resources, language));
});

/** `resources[language]()` returns that language's namespaces. It is called once it is in use. */
export function addResources(resources) {
  registeredResources.push(resources);
  loadLanguage(resources, i18n.language);
}

addResources(SIGNED_OUT_RESOURCES);
