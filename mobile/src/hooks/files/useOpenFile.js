import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { fetchFile, findOfflineFile } from '../../api/fetchFile';
import { CAN_SHARE_FILES, openFile, shareFile } from '../../device/openFile';
import { queryClient } from '../../store/queryClient';
import { useAsyncAction } from '../server/useAsyncAction';

/**
 * Runs a command that returns a link and opens or shares its file. A browser downloads it. With an
 * `offlineKey`, a phone saves the file and opens it again without the network.
 */
export function useOpenFile(commandName, { offlineKey } = {}) {
  const fetchAndPresent = useCallback(
    async ({ input, presentFile }) => {
      const file = await fetchFile(commandName, input, { offlineKey });
      await presentFile(file);
    },
    [commandName, offlineKey],
  );
  const { run, disabledReason, ...actionState } = useAsyncAction(fetchAndPresent);

  const { data: offlineFile } = useQuery(
    {
      queryKey: ['offlineFile', offlineKey],
      queryFn: () => findOfflineFile(offlineKey),
      enabled: Boolean(offlineKey && disabledReason),
      networkMode: 'always',
      staleTime: 0,
      gcTime: 0,
    },
    queryClient,
  );

  return {
    ...actionState,
    disabledReason: offlineFile ? null : disabledReason,
    canShare: CAN_SHARE_FILES,
    open: (input) => run({ input, presentFile: openFile }),
    share: (input) => run({ input, presentFile: shareFile }),
  };
}
