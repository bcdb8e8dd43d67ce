import enNotices from '@dasti/domain/locales/en/notices';
import enTerms from '@dasti/domain/locales/en/terms';
import { FORMATTERS } from '@dasti/domain/locales/formatters';
import hiNotices from '@dasti/domain/locales/hi/notices';
import hiTerms from '@dasti/domain/locales/hi/terms';
import { readRecord } from '../core/records.js';
import enEarnings from '../earnings/locales/en.js';
import hiEarnings from '../earnings/locales/hi.js';
import enMail from '../notices/locales/en.js';
import hiMail from '../notices/locales/hi.js';
import enPaperwork from '../paperwork/locales/en.js';
import hiPaperwork from '../paperwork/locales/hi.js';
import { createI18n } from './createI18n.js';

const i18n = createI18n({
  en: {
    terms: enTerms,
    notices: enNotices,
    mail: enMail,
    earnings: enEarnings,
    paperwork: enPaperwork,
  },
  hi: {
    terms: hiTerms,
    notices: hiNotices,
    mail: hiMail,
    earnings: hiEarnings,
    paperwork: hiPaperwork,
  },
});
Object.entries(FORMATTERS).forEach(([name, format]) => i18n.services.formatter.add(name, format));

/** Translates to the language that `user` last chose, or else to the one they signed up in. */
export async function readUserTranslator({ db }, user) {
  const preferences = await readRecord(db.doc(`preferences/${user.id}`));
  return i18n.getFixedT(preferences?.language ?? user.language);
}
