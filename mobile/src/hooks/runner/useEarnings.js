import { addMonthsToMonth } from '@dasti/domain/istDates';
import { CHART_MONTH_COUNT, MAX_PAGE_SIZE } from '@dasti/domain/limits';

import {
  buildMonthAdjustmentsQuery,
  buildMonthEarningsQuery,
  buildRunnerPayoutsQuery,
} from '../../api/queries/earnings';
import { isAwaitingConfirmation } from '../../components/runner/agenda';
import { useCommandQuery } from '../server/useCommandQuery';
import { useLiveList } from '../server/useLiveList';
import { useLiveTotals } from '../server/useLiveTotals';
import { useSession } from '../account/useSession';
import { useAssignedTasks } from './useAssignedTasks';

const PERSISTED = { persist: true };

/** The chart moves a whole page of months at a time, so a tapped bar stays where it is. */
function getLastChartMonth(month, lastMonth) {
  const previousLastMonth = addMonthsToMonth(lastMonth, -CHART_MONTH_COUNT);
  return month > previousLastMonth ? lastMonth : getLastChartMonth(month, previousLastMonth);
}

/** Tasks and earnings have separate listeners and cached copies, so a task can be in both lists. */
function useAwaitingTasks(earnings) {
  const earnedTaskIds = new Set(earnings.map(({ taskId }) => taskId));
  return useAssignedTasks().items.filter(
    (task) => isAwaitingConfirmation(task) && !earnedTaskIds.has(task.id),
  );
}

/** The totals, chart and lines of `month`, the tasks that await confirmation, and all payouts. */
export function useEarnings({ month, currentMonth }) {
  const { user } = useSession();
  const earnings = useLiveList(buildMonthEarningsQuery(user.id, month), PERSISTED);
  const adjustments = useLiveList(buildMonthAdjustmentsQuery(user.id, month), {
    ...PERSISTED,
    pageSize: MAX_PAGE_SIZE,
  });
  const payouts = useLiveList(buildRunnerPayoutsQuery(user.id), PERSISTED);
  const awaitingTasks = useAwaitingTasks(earnings.items);

  const lists = [earnings, adjustments, payouts];
  const summary = useLiveTotals('earnings.getSummary', { month }, lists);
  const chartMonth = getLastChartMonth(month, currentMonth);
  // For the same month, the chart shares the summary's request.
  const chartOptions = { ...PERSISTED, isDeferred: chartMonth === month };
  const chart = useCommandQuery('earnings.getSummary', { month: chartMonth }, chartOptions);

  return { summary, chart, awaitingTasks, earnings, adjustments, payouts };
}
