import { isCurrentDocument } from '@dasti/domain/fileRules';
import { MAX_DOCUMENT_COUNT } from '@dasti/domain/limits';
import { useEffect } from 'react';
import { AppError } from '../../api/AppError';
import {
  addRefusedUploads,
  addUploads,
  discardUploadGroup,
  discardUpload,
} from '../../store/uploadStore';
import { useDocuments } from './useDocuments';
import { useFilePicker } from './useFilePicker';
import { useUploads } from './useUploads';

const TOO_MANY_DOCUMENTS_ERROR = new AppError('too_many_documents', {
  details: { maxCount: MAX_DOCUMENT_COUNT },
});

const getGroupKey = (taskId) => `documents/${taskId}`;

/** Cancels the unfinished uploads of a draft that is discarded. */
export function discardDocumentUploads(taskId) {
  return discardUploadGroup(getGroupKey(taskId));
}

/** A task's documents, the uploads that are not documents yet, and the picker that adds more. */
export function useDocumentUploads(taskId, { onPick } = {}) {
  const groupKey = getGroupKey(taskId);
  const documentList = useDocuments(taskId);
  const documents = documentList.items;
  const uploads = useUploads(groupKey).filter(
    (upload) => !documents.some(({ id }) => id === upload.id),
  );

  // An upload's row stays until its document arrives, so a file never disappears in between.
  useEffect(() => {
    documents.forEach(({ id }) => discardUpload({ id, groupKey }));
  }, [documents, groupKey]);

  const pendingUploads = uploads.filter(({ status }) => status !== 'refused');
  const additions = pendingUploads.filter(({ attachment }) => !attachment.replacesDocumentId);
  const documentCount = documents.filter(isCurrentDocument).length;
  const remainingCount = Math.max(0, MAX_DOCUMENT_COUNT - documentCount - additions.length);

  function addFiles(files, { replacesDocumentId = null }) {
    const acceptedCount = replacesDocumentId ? 1 : remainingCount;
    addUploads(groupKey, files.slice(0, acceptedCount), { taskId, replacesDocumentId });
    addRefusedUploads(groupKey, files.slice(acceptedCount), TOO_MANY_DOCUMENTS_ERROR);
    onPick?.();
  }
  const picker = useFilePicker({ groupKey, onPick: addFiles });

  const pendingCount = pendingUploads.length;
  return { documentList, uploads, picker, documentCount, pendingCount, remainingCount };
}
