import { addDaysToDate, getIstInstant, toIstDate } from '@dasti/domain/istDates';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { getServerNow, useServerClockStore } from '../store/serverClock';

function findNextDeadline(deadlines, now) {
  const midnight = getIstInstant(addDaysToDate(toIstDate(now), 1));
  return Math.min(midnight, ...deadlines.filter((deadline) => deadline > now));
}

/**
 * Returns a server time that is on the correct side of each instant in `deadlines` and of midnight
 * IST. Unlike `useServerNow`, it causes no render between those instants.
 */
export function useDeadlineNow(deadlines = []) {
  const [now, setNow] = useState(getServerNow);
  const nextDeadline = findNextDeadline(deadlines, now);

  useEffect(() => {
    const updateNow = () => setNow(getServerNow());
    const passDeadline = () => setNow(Math.max(nextDeadline, getServerNow()));
    const timer = setTimeout(passDeadline, nextDeadline - Math.max(now, getServerNow()));
    const unsubscribeFromClock = useServerClockStore.subscribe(updateNow);
    // Timers do not run while the app is in the background.
    const appStateSubscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearTimeout(timer);
      unsubscribeFromClock();
      appStateSubscription.remove();
    };
  }, [now, nextDeadline]);

  return now;
}
