import { getClosureReason } from '@dasti/domain/courtCalendar';
import { COURT_CODES } from '@dasti/domain/courts';

const EMPTY_CALENDAR = { closures: [], workingDays: [], cutoffTime: null };

/** Returns one `courts.saveCourtCalendar` input per court. A court may have no stored record. */
export function buildCalendars(records) {
  return COURT_CODES.map((court) => {
    const {
      version = 0,
      closures,
      workingDays,
      cutoffTime,
    } = records.find(({ id }) => id === court) ?? EMPTY_CALENDAR;
    return { court, version, closures, workingDays, cutoffTime };
  });
}

/** A passed cut-off does not make the day a closed one. */
export function isClosedDay(calendar, date) {
  return getClosureReason({ calendar: { ...calendar, cutoffTime: null }, date }) !== null;
}

/** Returns `calendar` with `date` closed or open. Only exceptions to the weekly rule are stored. */
export function setDayState(calendar, { date, isClosed, note }) {
  const closures = calendar.closures.filter((closure) => closure.date !== date);
  const workingDays = calendar.workingDays.filter((workingDay) => workingDay !== date);
  const isWeeklyHoliday = isClosedDay(null, date);

  if (isClosed && !isWeeklyHoliday) closures.push({ date, note });
  if (!isClosed && isWeeklyHoliday) workingDays.push(date);
  return { ...calendar, closures, workingDays };
}

export function listExceptions({ closures, workingDays }, fromDate) {
  return [
    ...closures.map((closure) => ({ ...closure, isClosed: true })),
    ...workingDays.map((date) => ({ date, note: null, isClosed: false })),
  ]
    .filter(({ date }) => date >= fromDate)
    .sort((left, right) => left.date.localeCompare(right.date));
}
