import { MAX_PAGE_SIZE } from '@dasti/domain/limits';
import { useEffect, useRef } from 'react';

import { queryMonthAdjustments, queryMonthEarnings, queryRunnerPayouts } from '../api/earnings';
import { useCommandQuery } from './useCommandQuery';
import { useLiveList } from './useLiveList';
import { useSession } from './useSession';

const PERSISTED = { persist: true };

/** Returns a string that changes with the server's totals, or null until all lists are live. */
function getRevision(lists) {
  if (!lists.every(({ isLive }) => isLive)) return null;
  return JSON.stringify(
    lists.map(({ items }) => [
      items[0]?.id,
      items[0]?.state,
      items.filter(({ isHeld }) => isHeld).length,
    ]),
  );
}

export function useEarningsSummary(month) {
  return useCommandQuery('earnings.getSummary', { month }, PERSISTED);
}

/** A month's totals and lines, and all payouts. The totals reload when a line changes. */
export function useEarnings(month) {
  const { user } = useSession();
  const summary = useEarningsSummary(month);
  const earnings = useLiveList(queryMonthEarnings(user.id, month), PERSISTED);
  const adjustments = useLiveList(queryMonthAdjustments(user.id, month), {
    ...PERSISTED,
    pageSize: MAX_PAGE_SIZE,
  });
  const payouts = useLiveList(queryRunnerPayouts(user.id), PERSISTED);

  const revision = getRevision([earnings, adjustments, payouts]);
  const previousRef = useRef(null);
  const { retry: reloadSummary } = summary;
  useEffect(() => {
    if (revision === null) return;
    const previous = previousRef.current;
    previousRef.current = { month, revision };
    if (previous?.month === month && previous.revision !== revision) reloadSummary();
  }, [month, revision, reloadSummary]);

  return { summary, earnings, adjustments, payouts };
}
