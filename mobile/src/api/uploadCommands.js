import pLimit from 'p-limit';
import { callCommand } from './commands';

// Concurrent calls of either command would contend for one Firestore lock.
const serializeLinkRequests = pLimit(1);
const serializeAttachRequests = pLimit(1);

/** The `{ uploads, reply }` of the link request that is still collecting uploads. */
let openBatch = null;

function createLinkBatch() {
  const uploads = [];
  const reply = Promise.resolve().then(() => {
    openBatch = null;
    return serializeLinkRequests(callCommand, 'files.requestUploads', { uploads });
  });
  return { uploads, reply };
}

/** Uploads that start in the same tick share one request. */
export async function requestUploadLink({ id, sizeBytes }) {
  openBatch ??= createLinkBatch();
  const { uploads, reply } = openBatch;
  const index = uploads.length;
  uploads.push({ uploadId: id, sizeBytes });
  return (await reply).links[index];
}

/** Attaches all of `storedUploads`, which belong to one task, or none. */
export function attachDocuments(storedUploads) {
  const { taskId } = storedUploads[0].attachment;
  const uploads = storedUploads.map(({ id, name, attachment }) => ({
    uploadId: id,
    name,
    replacesDocumentId: attachment.replacesDocumentId,
  }));
  return serializeAttachRequests(callCommand, 'files.attachDocuments', { taskId, uploads });
}
