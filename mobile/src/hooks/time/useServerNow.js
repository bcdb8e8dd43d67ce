import { MINUTE_MS } from '@dasti/domain/durations';
import { useScheduledNow } from './useScheduledNow';

/** Returns the server's time. Updates every `intervalMs`, on a clock correction and on resume. */
export function useServerNow(intervalMs = MINUTE_MS) {
  return useScheduledNow((now) => now + intervalMs);
}
