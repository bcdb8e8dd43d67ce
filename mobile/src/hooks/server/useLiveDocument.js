import { useCallback } from 'react';
import { useLiveSource } from './useLiveSource';

/**
 * Watches the document at `path`, or nothing when `path` is null. `data` is null until `status` is
 * 'ready', and when the document does not exist. The options are those of `useLiveList`.
 */
export function useLiveDocument(path, { persist = false, keepAlive } = {}) {
  const watch = useCallback(
    (client, observer) => ({ stop: client.watchDocument(path, observer) }),
    [path],
  );
  const { data, status, error, cachedAt, isLive, refresh } = useLiveSource({
    key: path,
    persist,
    watch,
    keepAlive,
  });
  return { data, status, error, cachedAt, isLive, retry: refresh };
}
