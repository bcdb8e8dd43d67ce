import { useUploads } from './useUploads';

/** The file of the FileField `storageKey`. `uploadId` is null until it is in the bucket. */
export function useStoredFile(storageKey) {
  const upload = useUploads(storageKey).find(({ status }) => status !== 'refused');
  return { hasFile: Boolean(upload), uploadId: upload?.status === 'uploaded' ? upload.id : null };
}
