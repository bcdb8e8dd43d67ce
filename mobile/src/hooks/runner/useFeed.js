import { useMemo } from 'react';

import { buildFeedQuery } from '../../api/queries/runner';
import { useIsOnline } from '../server/useIsOnline';
import { useLiveList } from '../server/useLiveList';
import { useSession } from '../account/useSession';
import { useToday } from '../time/useToday';

export const NO_FEED_FILTER = { court: null, date: null };

/**
 * The open tasks at the runner's courts, narrowed to `court` and `date` where they are not null.
 * A filter is applied on the device when the whole feed is loaded, and when there is no network.
 */
export function useFeed({ court, date } = NO_FEED_FILTER) {
  const { courts } = useSession().actor;
  const today = useToday();
  const isOnline = useIsOnline();

  const wholeFeed = useLiveList(
    courts.length > 0 ? buildFeedQuery({ courts, fromDate: today }) : null,
    {
      persist: `feed/${courts.join(',')}`,
    },
  );
  const needsServerFilter = Boolean(court || date) && wholeFeed.hasMore && isOnline;
  const filterQuery = buildFeedQuery({
    courts: court ? [court] : courts,
    fromDate: date ?? today,
    toDate: date,
  });
  const filteredFeed = useLiveList(needsServerFilter ? filterQuery : null);

  const list = needsServerFilter ? filteredFeed : wholeFeed;
  const items = useMemo(
    () =>
      list.items.filter(
        (task) =>
          (court === null || task.court === court) &&
          (date === null ? task.filingDate >= today : task.filingDate === date),
      ),
    [list.items, court, date, today],
  );
  return { ...list, items };
}
