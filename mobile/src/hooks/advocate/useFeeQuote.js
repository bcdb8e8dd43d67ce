import { getFeeQuotePath } from '../../api/queries/paths';
import { useLiveDocument } from '../server/useLiveDocument';

/** Watches the quote that was paid for `taskId`. */
export function useFeeQuote(taskId) {
  return useLiveDocument(getFeeQuotePath(taskId), { persist: true });
}
