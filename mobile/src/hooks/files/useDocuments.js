import { MAX_REPLACED_DOCUMENT_COUNT } from '@dasti/domain/fileRules';
import { MAX_DOCUMENT_COUNT } from '@dasti/domain/limits';
import { buildDocumentsQuery } from '../../api/queries/files';
import { useLiveList } from '../server/useLiveList';

const LIST_OPTIONS = { pageSize: MAX_DOCUMENT_COUNT + MAX_REPLACED_DOCUMENT_COUNT, persist: true };

/** Every document of the task in one page, replaced ones included. */
export function useDocuments(taskId) {
  return useLiveList(taskId ? buildDocumentsQuery(taskId) : null, LIST_OPTIONS);
}
