import { MINUTE_MS } from '@dasti/domain/durations';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { getServerNow, useServerClockStore } from '../store/serverClock';

/** Returns the server's time. Updates every `intervalMs`, on a clock correction and on resume. */
export function useServerNow(intervalMs = MINUTE_MS) {
  const [now, setNow] = useState(getServerNow);

  useEffect(() => {
    const updateNow = () => setNow(getServerNow());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribeFromClock = useServerClockStore.subscribe(updateNow);
    const appStateSubscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      unsubscribeFromClock();
      appStateSubscription.remove();
    };
  }, [intervalMs]);

  return now;
}
