import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { getServerNow, useServerClockStore } from '../../store/serverClock';

/** Returns the server's time, updated at `getNextUpdateAt(now)`, on a clock correction and on resume. */
export function useScheduledNow(getNextUpdateAt) {
  const [now, setNow] = useState(getServerNow);
  const nextUpdateAt = getNextUpdateAt(now);

  useEffect(() => {
    const updateNow = () => setNow(getServerNow());
    // A timer can fire a millisecond early.
    const handleTimeout = () => setNow(Math.max(nextUpdateAt, getServerNow()));
    const timer = setTimeout(handleTimeout, nextUpdateAt - Math.max(now, getServerNow()));
    const unsubscribeFromClock = useServerClockStore.subscribe(updateNow);
    // Timers do not run while the app is in the background.
    const appStateSubscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearTimeout(timer);
      unsubscribeFromClock();
      appStateSubscription.remove();
    };
  }, [now, nextUpdateAt]);

  return now;
}
