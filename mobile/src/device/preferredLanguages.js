import { getLocales } from 'expo-localization';

/** Returns language codes such as 'hi', most preferred first. */
export function getPreferredLanguages() {
  return getLocales().map((locale) => locale.languageCode);
}
