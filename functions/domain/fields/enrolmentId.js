import { toIstYear } from '../istDates.js';
import { createIdentifierField } from './createField.js';
import { stripLabel } from './stripLabel.js';

const MIN_YEAR = 1940;
const LABEL_PATTERN = /^(?:(?:BAR COUNCIL )?ENR[A-Z]*|BAR COUNCIL|REG[A-Z]*|NO\b)/;

/** Matches the tokens of an ID, joined by single spaces: state code, number, suffix and year. */
const TOKENS_PATTERN = /^((?:[A-Z&] ?){1,6}) 0*([1-9]\d{0,6})(?: ([A-Z]{1,2}))?(?: (\d+))?$/;

function splitTokens(text) {
  const tokens = text.match(/[A-Z&]+|\d+|[^ /.,_|()-]/g) ?? [];
  return tokens.filter((token) => token !== 'OF');
}

/** A two-digit year is the most recent year that ends in those digits. */
function expandYear(yearText, currentYear) {
  if (yearText.length === 4) return Number(yearText);
  return currentYear - ((currentYear - Number(yearText)) % 100);
}

/** `getNow` returns the instant against which a year counts as future. */
export function createEnrolmentIdField(getNow) {
  return createIdentifierField((typedText, reject) => {
    const text = splitTokens(stripLabel(typedText.toUpperCase(), LABEL_PATTERN)).join(' ');
    if (/^\d/.test(text)) return reject('enrolment_no_state');
    const match = text.match(TOKENS_PATTERN);
    if (!match) return reject('enrolment_format');

    const [, stateText, number, suffix, yearText] = match;
    if (!yearText) return reject('enrolment_no_year');
    if (![2, 4].includes(yearText.length)) return reject('enrolment_format');
    const currentYear = toIstYear(getNow());
    const year = expandYear(yearText, currentYear);
    if (year > currentYear) return reject('year_in_future', { year });
    if (year < MIN_YEAR) return reject('year_too_early', { year });

    const serial = suffix ? `${number}-${suffix}` : number;
    return `${stateText.replaceAll(' ', '')}/${serial}/${year}`;
  });
}

export const enrolmentId = createEnrolmentIdField(() => Date.now());
