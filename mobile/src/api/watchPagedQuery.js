import { MAX_PAGE_SIZE } from '@dasti/domain/limits';
import { replaceEqualDeep } from '@tanstack/react-query';

export const MAX_LISTENER_COUNT = 4;

/** A record that moved can be on two pages at once. Its earlier position wins. */
function mergePages(pages) {
  const recordsById = new Map();
  for (const record of pages.flatMap((page) => page.result?.data ?? [])) {
    if (!recordsById.has(record.id)) recordsById.set(record.id, record);
  }
  return [...recordsById.values()];
}

/** The SDK's unsubscribe function retains the listener's last snapshot, so it is not kept. */
function stopPage(page) {
  page.stop?.();
  page.stop = null;
}

/**
 * Watches a query one page at a time. Each page starts after the row that ended the previous one.
 * When a change moves a page's end, the page is read again as the range between its two cursors, so
 * no row falls into a gap. The first page and the last few stay live; the pages between them keep
 * their last result.
 */
export function watchPagedQuery(client, { descriptor, pageSize }, { onData, onError }) {
  const pages = [];

  function hasMore() {
    const { result } = pages.at(-1);
    return !result || result.data.length === pageSize;
  }

  function handlePageResult(page, result) {
    // Unchanged records keep their identity, so a snapshot compares only its own page's fields.
    const data = replaceEqualDeep(page.result?.data, result.data);
    const nextPage = pages[pages.indexOf(page) + 1];
    if (nextPage && !page.range.endAt && data.at(-1) !== page.result.data.at(-1)) {
      watchPage(page, { ...page.range, endAt: nextPage.range.startAfter, limit: MAX_PAGE_SIZE });
      return;
    }
    page.result = { ...result, data };
    const { hasPendingWrites } = result;
    onData({ data: mergePages(pages), hasMore: hasMore(), hasPendingWrites });
  }

  function watchPage(page, range) {
    stopPage(page);
    page.range = range;
    page.stop = client.watchQuery(descriptor, range, {
      onData: (result) => handlePageResult(page, result),
      onError,
    });
  }

  function appendPage(startAfter) {
    const page = { range: null, result: null, stop: null };
    pages.push(page);
    if (pages.length > MAX_LISTENER_COUNT) stopPage(pages.at(-MAX_LISTENER_COUNT));
    watchPage(page, { startAfter, limit: pageSize });
  }

  appendPage(null);

  return {
    loadMore() {
      const { result } = pages.at(-1);
      if (result && hasMore()) appendPage(result.lastCursor);
    },

    stop: () => pages.forEach(stopPage),
  };
}
