import { DEFAULT_LANGUAGE } from '@dasti/domain/languages';
import enNotices from '@dasti/domain/locales/en/notices';
import enTerms from '@dasti/domain/locales/en/terms';
import { FORMATTERS } from '@dasti/domain/locales/formatters';
import hiNotices from '@dasti/domain/locales/hi/notices';
import hiTerms from '@dasti/domain/locales/hi/terms';
import { createInstance } from 'i18next';
import { readRecord } from '../core/records.js';
import enEarnings from '../earnings/locales/en.js';
import hiEarnings from '../earnings/locales/hi.js';
import enMail from '../notices/locales/en.js';
import hiMail from '../notices/locales/hi.js';
import enPaperwork from '../paperwork/locales/en.js';
import hiPaperwork from '../paperwork/locales/hi.js';
import enSignIn from '../signIn/locales/en.js';
import hiSignIn from '../signIn/locales/hi.js';

const i18n = createInstance();
i18n.init({
  initAsync: false,
  fallbackLng: DEFAULT_LANGUAGE,
  // The output is plain text, PDF text or a CSV cell, never HTML.
  interpolation: { escapeValue: false },
  resources: {
    en: {
      terms: enTerms,
      notices: enNotices,
      mail: enMail,
      signIn: enSignIn,
      earnings: enEarnings,
      paperwork: enPaperwork,
    },
    hi: {
      terms: hiTerms,
      notices: hiNotices,
      mail: hiMail,
      signIn: hiSignIn,
      earnings: hiEarnings,
      paperwork: hiPaperwork,
    },
  },
});
Object.entries(FORMATTERS).forEach(([name, format]) => i18n.services.formatter.add(name, format));

export function getTranslator(language) {
  return i18n.getFixedT(language);
}

/** Translates to the language that `user` last chose, or else to the one they signed up in. */
export async function readUserTranslator({ db }, user) {
  const preferences = await readRecord(db.doc(`preferences/${user.id}`));
  return getTranslator(preferences?.language ?? user.language);
}
