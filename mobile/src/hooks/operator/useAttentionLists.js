import { getWarningDueAt } from '@dasti/domain/deadlineWarnings';
import { toIstDate } from '@dasti/domain/istDates';

import { buildAttentionQueries } from '../../api/queries/operator';
import { useLiveList } from '../server/useLiveList';

/** Returns a useLiveList result for each key of `buildAttentionQueries`. */
export function useAttentionLists(now) {
  const queries = buildAttentionQueries(toIstDate(now));
  const enRoute = useLiveList(queries.notAtCourt, { persist: 'attention/notAtCourt' });
  const options = { persist: true };
  return {
    unaccepted: useLiveList(queries.unaccepted, { persist: 'attention/unaccepted' }),
    notAtCourt: { ...enRoute, items: enRoute.items.filter((task) => getWarningDueAt(task) <= now) },
    blocked: useLiveList(queries.blocked, options),
    overdue: useLiveList(queries.overdue, { persist: 'attention/overdue' }),
    suspended: useLiveList(queries.suspended, options),
    voidedReceipts: useLiveList(queries.voidedReceipts, options),
    disputes: useLiveList(queries.disputes, options),
    payments: useLiveList(queries.payments, options),
    refunds: useLiveList(queries.refunds, options),
    claims: useLiveList(queries.claims, options),
    verifications: useLiveList(queries.verifications, options),
    deletions: useLiveList(queries.deletions, options),
  };
}
