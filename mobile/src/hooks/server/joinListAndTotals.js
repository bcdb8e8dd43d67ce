/**
 * Gives a `useLiveList` result and the `useCommandQuery` result of its totals one refresh, and one
 * error when both fail. Returns `{ list, totals }` for a DataList and a DataState.
 */
export function joinListAndTotals(list, totals) {
  function refreshBoth() {
    list.refresh();
    totals.retry();
  }

  return {
    list: { ...list, refresh: refreshBoth },
    totals: { ...totals, isErrorHidden: Boolean(list.error) },
  };
}
