import { MAX_PAGE_SIZE } from '@dasti/domain/limits';
import { useEffect, useRef } from 'react';

import {
  buildMonthAdjustmentsQuery,
  buildMonthEarningsQuery,
  buildRunnerPayoutsQuery,
} from '../../api/queries/earnings';
import { isAwaitingConfirmation } from '../../components/runner/agenda';
import { useCommandQuery } from '../server/useCommandQuery';
import { useLiveList } from '../server/useLiveList';
import { useSession } from '../account/useSession';
import { useAssignedTasks } from './useAssignedTasks';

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

/** Tasks and earnings have separate listeners and cached copies, so a task can be in both lists. */
function useAwaitingTasks(earnings) {
  const earnedTaskIds = new Set(earnings.map(({ taskId }) => taskId));
  return useAssignedTasks().items.filter(
    (task) => isAwaitingConfirmation(task) && !earnedTaskIds.has(task.id),
  );
}

export function useEarningsSummary(month) {
  return useCommandQuery('earnings.getSummary', { month }, PERSISTED);
}

/**
 * A month's totals and lines, the tasks that await confirmation, and all payouts. The totals reload
 * when a line changes.
 */
export function useEarnings(month) {
  const { user } = useSession();
  const summary = useEarningsSummary(month);
  const earnings = useLiveList(buildMonthEarningsQuery(user.id, month), PERSISTED);
  const adjustments = useLiveList(buildMonthAdjustmentsQuery(user.id, month), {
    ...PERSISTED,
    pageSize: MAX_PAGE_SIZE,
  });
  const payouts = useLiveList(buildRunnerPayoutsQuery(user.id), PERSISTED);
  const awaitingTasks = useAwaitingTasks(earnings.items);

  const revision = getRevision([earnings, adjustments, payouts]);
  const previousRef = useRef(null);
  const { retry: reloadSummary } = summary;
  useEffect(() => {
    if (revision === null) return;
    const previous = previousRef.current;
    previousRef.current = { month, revision };
    if (previous?.month === month && previous.revision !== revision) reloadSummary();
  }, [month, revision, reloadSummary]);

  return { summary, awaitingTasks, earnings, adjustments, payouts };
}
