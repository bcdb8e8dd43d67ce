import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { OFFLINE_ERROR } from '../../api/AppError';
import { INITIAL_SOURCE_STATE } from '../../store/createLiveSource';
import {
  findLiveSource,
  restartFailedLiveSources,
  subscribeToLiveSource,
} from '../../store/liveSources';
import { probeNetwork } from '../../store/network';
import { useIsOnline } from './useIsOnline';

/** The shared part of `useLiveDocument` and `useLiveList`. `watch` must change only with `key`. */
export function useLiveSource({ key, persist, watch, keepAlive }) {
  const cacheKey = persist === true ? key : persist;
  // Undefined outside a screen.
  const navigation = useContext(NavigationContext);

  const subscribe = useCallback(
    (onChange) => {
      if (!key) return () => {};
      // A covered screen renders new data when it regains focus, and discards revoked data at once.
      const unsubscribe = subscribeToLiveSource({ key, cacheKey, watch, keepAlive }, ({ data }) => {
        if (!navigation || navigation.isFocused() || data === null) onChange();
      });
      const removeFocusListener = navigation?.addListener('focus', onChange);
      return () => {
        unsubscribe();
        removeFocusListener?.();
      };
    },
    [key, cacheKey, watch, keepAlive, navigation],
  );
  const { isCacheChecked, ...state } = useSyncExternalStore(
    subscribe,
    () => findLiveSource(key)?.store.getState() ?? INITIAL_SOURCE_STATE,
  );

  const isOnline = useIsOnline();
  const isUnavailable = !isOnline && isCacheChecked && state.status === 'loading';

  const loadMore = useCallback(() => findLiveSource(key)?.loadMore(), [key]);
  const refresh = useCallback(() => {
    probeNetwork();
    // One outage fails every listener of a screen, and not all of them show a retry.
    restartFailedLiveSources();
    findLiveSource(key)?.refresh();
  }, [key]);

  return {
    ...state,
    ...(isUnavailable && { status: 'error', error: OFFLINE_ERROR }),
    isReadingCache: Boolean(key) && !isCacheChecked && state.status === 'loading',
    isRefreshing: state.isRefreshing && isOnline,
    loadMore,
    refresh,
  };
}
