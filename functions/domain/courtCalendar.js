// `calendar` is a courtCalendars document, or null when the operator has not saved one.
import { addDaysToDate, getIstInstant, toIstDate } from './istDates.js';

const SUNDAY = 0;
const SATURDAY = 6;

function getWeeklyClosureReason(date) {
  const utcDate = new Date(date);
  const weekOfMonth = Math.ceil(utcDate.getUTCDate() / 7);
  if (utcDate.getUTCDay() === SUNDAY) return { code: 'sunday' };
  if (utcDate.getUTCDay() === SATURDAY && weekOfMonth === 2) return { code: 'second_saturday' };
  return null;
}

/**
 * Returns why the court takes no filing on `date`, or null when it does. The reason is
 * `{ code: 'sunday' | 'second_saturday' }`, `{ code: 'closure', note }` or
 * `{ code: 'cutoff_passed', cutoffTime }`.
 */
export function getClosureReason({ calendar, date, now }) {
  const { closures = [], workingDays = [], cutoffTime = null } = calendar ?? {};

  const closure = closures.find((entry) => entry.date === date);
  if (closure) return { code: 'closure', note: closure.note };

  const weeklyReason = getWeeklyClosureReason(date);
  if (weeklyReason && !workingDays.includes(date)) return weeklyReason;

  const isCutoffPassed =
    cutoffTime !== null && date === toIstDate(now) && now >= getIstInstant(date, cutoffTime);
  return isCutoffPassed ? { code: 'cutoff_passed', cutoffTime } : null;
}

/** Returns the first date on or after `fromDate` on which the court takes filings. */
export function findNextOpenDate({ calendar, fromDate, now }) {
  let date = fromDate;
  while (getClosureReason({ calendar, date, now })) date = addDaysToDate(date, 1);
  return date;
}
