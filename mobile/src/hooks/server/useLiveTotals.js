import { useIsFocused } from '@react-navigation/native';
import { useCommandQuery } from './useCommandQuery';
import { useIsOnline } from './useIsOnline';
import { DEFAULT_PAGE_SIZE } from './useLiveList';

/** Covers only the first pages, so that scrolling a list does not reload the totals. */
function getRevision(lists) {
  return JSON.stringify(lists.map(({ items }) => items.slice(0, DEFAULT_PAGE_SIZE)));
}

/**
 * The server's totals over the records that the `useLiveList` results in `lists` show. They load
 * after the lists' first snapshots, so they are never older than the rows, and load again when a row
 * changes or the screen regains focus.
 */
export function useLiveTotals(commandName, input, lists) {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isAwaitingSnapshot = isOnline && lists.some(({ isLive, error }) => !isLive && !error);
  return useCommandQuery(commandName, input, {
    persist: true,
    isDeferred: !isFocused || isAwaitingSnapshot,
    revision: getRevision(lists),
  });
}
