import { getClosureReason } from '@dasti/domain/courtCalendar';
import { getCutoffInstant } from '@dasti/domain/deadlineWarnings';

/** The fields of a paid task that follow from its court's current calendar. */
export async function readCalendarFields(unit, { court, filingDate }) {
  const calendar = await unit.get(`courtCalendars/${court}`);
  const reason = getClosureReason({ calendar, date: filingDate, now: unit.now });
  return {
    cutoffAt: getCutoffInstant({ calendar, filingDate }),
    isCourtClosed: reason !== null && reason.code !== 'cutoff_passed',
  };
}
