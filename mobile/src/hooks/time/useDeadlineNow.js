import { addDaysToDate, getIstInstant, toIstDate } from '@dasti/domain/istDates';

import { useScheduledNow } from './useScheduledNow';

function findNextDeadline(deadlines, now) {
  const midnight = getIstInstant(addDaysToDate(toIstDate(now), 1));
  return Math.min(midnight, ...deadlines.filter((deadline) => deadline > now));
}

/**
 * Returns a server time that is on the correct side of each instant in `deadlines` and of midnight
 * IST. Unlike `useServerNow`, it causes no render between those instants.
 */
export function useDeadlineNow(deadlines = []) {
  return useScheduledNow((now) => findNextDeadline(deadlines, now));
}
