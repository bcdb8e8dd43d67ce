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

/**
 * Watches a query one page at a time. Every page but the last is a range between two cursors, so
 * an insertion or a removal leaves no gap, and each row is read at most twice. The first page and
 * the last few stay live; the pages between them keep their last result.
 */
export function watchPagedQuery(client, { descriptor, pageSize }, { onData, onError }) {
  const pages = [];

  function hasMore() {
    const { result } = pages.at(-1);
    return !result || result.data.length === pageSize;
  }

  function watchPage(page, range) {
    page.stop?.();
    page.stop = client.watchQuery(
      descriptor,
      { startAfter: page.startAfter, ...range },
      {
        onData(result) {
          // Unchanged records keep their identity, so a snapshot compares only its own page's fields.
          page.result = { ...result, data: replaceEqualDeep(page.result?.data, result.data) };
          onData({
            data: mergePages(pages),
            hasMore: hasMore(),
            hasPendingWrites: result.hasPendingWrites,
          });
        },
        onError,
      },
    );
  }

  function appendPage(startAfter) {
    const page = { startAfter, result: null, stop: null };
    pages.push(page);
    if (pages.length > MAX_LISTENER_COUNT) pages.at(-MAX_LISTENER_COUNT).stop();
    watchPage(page, { limit: pageSize });
  }

  appendPage(null);

  return {
    loadMore() {
      const lastPage = pages.at(-1);
      if (!lastPage.result || !hasMore()) return;
      const { lastCursor } = lastPage.result;
      watchPage(lastPage, { endAt: lastCursor, limit: MAX_PAGE_SIZE });
      appendPage(lastCursor);
    },

    stop: () => pages.forEach((page) => page.stop()),
  };
}
