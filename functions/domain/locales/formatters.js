import { formatDate, formatInstant } from '../dateFormat.js';
import { formatRupees } from '../money.js';

/** i18next formatters, each `(value, language) => text`, as in `{{amountPaise, rupees}}`. */
export const FORMATTERS = {
  rupees: (paise) => formatRupees(paise),
  calendarDate: (date, language) => formatDate(date, language),
  instant: (instant, language) => formatInstant(instant, language),
};
