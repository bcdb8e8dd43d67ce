import { IMAGE_MIMES } from '@dasti/domain/fileRules';

const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * BYTES_PER_KILOBYTE;

export function getFileIcon(mime) {
  return IMAGE_MIMES.includes(mime) ? 'image' : 'document-text';
}

export function formatFileSize(t, sizeBytes) {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  if (kilobytes < 1000) return t('files:size.kilobytes', { size: kilobytes });
  return t('files:size.megabytes', { size: Number((sizeBytes / BYTES_PER_MEGABYTE).toFixed(1)) });
}

export function describeFile(t, { pageCount, sizeBytes }) {
  return `${t('files:pageCount', { count: pageCount })} · ${formatFileSize(t, sizeBytes)}`;
}
