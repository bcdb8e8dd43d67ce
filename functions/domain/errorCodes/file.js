export const FILE_ERRORS = {
  file_empty: ['invalid-argument', 'The file has zero bytes.'],
  file_too_large: ['invalid-argument', 'The file exceeds the size limit.'],
  file_type_unsupported: ['invalid-argument', 'The content is not PDF, JPEG or PNG.'],
  file_is_word_document: ['invalid-argument', 'The content is a word processor document.'],
  file_not_image: ['invalid-argument', 'The content is not JPEG or PNG.'],
  pdf_password_protected: ['invalid-argument', 'The PDF requires a password to open.'],
  pdf_damaged: ['invalid-argument', 'The PDF is truncated or cannot be parsed.'],
  image_damaged: ['invalid-argument', 'The image is truncated or cannot be parsed.'],
  upload_missing: ['failed-precondition', 'No uploaded object exists for uploadId.'],
  too_many_documents: ['failed-precondition', 'The document count limit is reached.'],
  too_many_corrections: ['failed-precondition', 'The replaced document count limit is reached.'],
  document_already_replaced: ['failed-precondition', 'replacesDocumentId is already replaced.'],
};
