import { SECOND_MS } from '@dasti/domain/durations';
import { QueryClient } from '@tanstack/react-query';
import { isRetryableError } from '../api/AppError';

const MAX_RETRY_COUNT = 2;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 2 * SECOND_MS,
      retry: (failureCount, error) => isRetryableError(error) && failureCount < MAX_RETRY_COUNT,
    },
  },
});
