/** expo-localization would also load each locale's number formats, which delays the first screen. */
export function getPreferredLanguages() {
  return navigator.languages.map((languageTag) => languageTag.split('-')[0]);
}
