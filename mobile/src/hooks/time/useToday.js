import { toIstDate } from '@dasti/domain/istDates';

import { useDeadlineNow } from './useDeadlineNow';

/** Returns the server's date in IST, and renders again when it changes. */
export function useToday() {
  return toIstDate(useDeadlineNow());
}
