/** firestore.rules repeats this list, because rules cannot import. */
export const LANGUAGES = ['en', 'hi'];

export const DEFAULT_LANGUAGE = 'en';
