import { useQuery } from '@tanstack/react-query';
import { OFFLINE_ERROR } from '../../api/AppError';
import { fetchFile } from '../../api/fetchFile';
import { queryClient } from '../../store/queryClient';

/**
 * Downloads the image that the `files.getFileLink` input `file` names, or nothing when it is null.
 * A local copy outlasts the link, and stays out of the image cache that a sign-out cannot wipe.
 */
export function useRemoteImage(file, { offlineKey } = {}) {
  const { data, error, isPaused, refetch } = useQuery(
    {
      queryKey: ['remoteImage', file],
      queryFn: () => fetchFile('files.getFileLink', file, { offlineKey }),
      enabled: file !== null,
      networkMode: 'offlineFirst',
      staleTime: Infinity,
      gcTime: 0,
    },
    queryClient,
  );
  return {
    uri: data?.uri ?? null,
    error: isPaused ? OFFLINE_ERROR : error,
    retry: () => refetch(),
  };
}
