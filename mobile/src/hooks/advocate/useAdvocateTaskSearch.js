import { parseReference } from '@dasti/domain/reference';
import { matchesSearch, parseSearchQuery } from '@dasti/domain/search';
import { useEffect } from 'react';

import {
  buildTasksByReferenceQuery,
  buildTasksBySearchTokenQuery,
} from '../../api/queries/advocate';
import { useDebouncedValue } from '../forms/useDebouncedValue';
import { useLiveList } from '../server/useLiveList';
import { useSession } from '../account/useSession';

const DEBOUNCE_DELAY_MS = 300;

/** Beyond this many candidates without a match, further pages load only on request. */
const MAX_AUTOMATIC_SCAN_COUNT = 100;

/** Searches the advocate's whole history. Returns a `useLiveList` result that holds the matches. */
export function useAdvocateTaskSearch(text, { pageSize } = {}) {
  const { user } = useSession();
  const debouncedText = useDebouncedValue(text, DEBOUNCE_DELAY_MS);
  // Clearing the text closes the listeners without a delay.
  const queryText = text === '' ? '' : debouncedText;
  const searchQuery = parseSearchQuery(queryText);
  // A six-letter name such as "Sharma" is also a well-formed reference, so both queries run.
  const reference = parseReference(queryText);
  const referenceList = useLiveList(reference && buildTasksByReferenceQuery(user.id, reference), {
    keepAlive: false,
  });
  const candidateList = useLiveList(
    searchQuery && buildTasksBySearchTokenQuery(user.id, searchQuery.token),
    { pageSize, keepAlive: false },
  );

  const wordMatches = candidateList.items.filter(
    (task) => task.reference !== reference && matchesSearch(task, searchQuery),
  );
  const items = [...referenceList.items, ...wordMatches];

  const { hasMore, loadMore } = candidateList;
  const candidateCount = candidateList.items.length;
  const isScanning = items.length === 0 && hasMore && candidateCount < MAX_AUTOMATIC_SCAN_COUNT;
  useEffect(() => {
    if (isScanning) loadMore();
  }, [isScanning, candidateCount, loadMore]);

  const isLoading =
    text !== queryText ||
    (isScanning && candidateList.status === 'ready') ||
    (reference !== null && referenceList.status === 'loading');
  if (isLoading) return { ...candidateList, items, status: 'loading' };
  const { status, error } = referenceList.error ? referenceList : candidateList;
  return { ...candidateList, items, error, status: searchQuery ? status : 'ready' };
}
