import { SECOND_MS } from '@dasti/domain/durations';
import { QueryClient, focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { isRetryableError } from '../api/AppError';
import { useNetworkStore } from './network';

const MAX_RETRY_COUNT = 2;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 2 * SECOND_MS,
      retry: (failureCount, error) => isRetryableError(error) && failureCount < MAX_RETRY_COUNT,
    },
  },
});

// Queries resume when the network returns or the app comes to the foreground.
onlineManager.setEventListener((setOnline) => {
  setOnline(useNetworkStore.getState().isOnline);
  return useNetworkStore.subscribe(({ isOnline }) => setOnline(isOnline));
});
AppState.addEventListener('change', (appState) => focusManager.setFocused(appState === 'active'));
queryClient.mount();
