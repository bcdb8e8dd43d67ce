import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useUploadStore } from '../../store/uploadQueue';
import { restoreUploadGroup } from '../../store/uploadStore';

/** The uploads of `groupKey`. They keep running after the component unmounts. */
export function useUploads(groupKey) {
  useEffect(() => {
    restoreUploadGroup(groupKey);
  }, [groupKey]);

  return useUploadStore(
    useShallow(({ uploads }) => uploads.filter((upload) => upload.groupKey === groupKey)),
  );
}
