import { findNextOpenDate, getClosureReason } from '@dasti/domain/courtCalendar';
import { getIstInstant } from '@dasti/domain/istDates';

import { getCourtCalendarPath } from '../../api/queries/paths';
import { useDeadlineNow } from '../time/useDeadlineNow';
import { useLiveDocument } from '../server/useLiveDocument';
import { useToday } from '../time/useToday';

/** The open and closed days of `court`. Renders again when today's cut-off passes. */
export function useCourtDays(court) {
  const { data: calendar, status } = useLiveDocument(getCourtCalendarPath(court), {
    persist: true,
  });
  const today = useToday();
  const now = useDeadlineNow(
    calendar?.cutoffTime ? [getIstInstant(today, calendar.cutoffTime)] : [],
  );
  return {
    today,
    isLoading: status === 'loading',
    getClosure: (date) => getClosureReason({ calendar, date, now }),
    findOpenDate: (fromDate) => findNextOpenDate({ calendar, fromDate, now }),
  };
}
