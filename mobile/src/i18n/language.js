import { DEFAULT_LANGUAGE, LANGUAGES } from '@dasti/domain/languages';
import { Platform } from 'react-native';
import { getPreferredLanguages } from '../device/preferredLanguages';
import { deviceStorage, logStorageError } from '../store/deviceStorage';
import { i18n } from './i18n';

const STORAGE_KEY = 'language';

function applyLanguage(language) {
  // Screen readers in a browser choose their voice from the page's lang attribute.
  if (Platform.OS === 'web') document.documentElement.lang = language;
  return i18n.changeLanguage(language);
}

/** Applies the user's saved choice, or else the device's first supported language. */
export async function restoreLanguage() {
  const savedLanguage = await deviceStorage.getItem(STORAGE_KEY);
  const candidates = [savedLanguage, ...getPreferredLanguages()];
  await applyLanguage(candidates.find((code) => LANGUAGES.includes(code)) ?? DEFAULT_LANGUAGE);
}

export async function changeLanguage(language) {
  await applyLanguage(language);
  await deviceStorage.setItem(STORAGE_KEY, language).catch(logStorageError);
}
