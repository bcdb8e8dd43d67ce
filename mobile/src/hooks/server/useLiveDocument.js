import { useCallback } from 'react';
import { useLiveSource } from './useLiveSource';

/**
 * Watches the document at `path`, or nothing when `path` is null. `data` is null until `status` is
 * 'ready', and when the document does not exist. `persist` keeps a copy for offline use.
 */
export function useLiveDocument(path, { persist = false } = {}) {
  const watch = useCallback(
    (client, observer) => ({ stop: client.watchDocument(path, observer) }),
    [path],
  );
  const { data, status, error, cachedAt, isLive, refresh } = useLiveSource({
    key: path,
    persist,
    watch,
  });
  return { data, status, error, cachedAt, isLive, retry: refresh };
}
