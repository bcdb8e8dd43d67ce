import { getFeeQuotePath } from '../api/advocate';
import { useLiveDocument } from './useLiveDocument';

/** Watches the quote that was paid for `taskId`. */
export function useFeeQuote(taskId) {
  return useLiveDocument(getFeeQuotePath(taskId), { persist: true });
}
