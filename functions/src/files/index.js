import { attachDocument } from './attachDocument.js';
import { deleteExpiredExports, deleteFiles, deleteStrayUploads } from './deleteFiles.js';
import { getFileLink } from './getFileLink.js';
import { removeDocument } from './removeDocument.js';
import { requestUpload } from './requestUpload.js';

export const commands = { requestUpload, attachDocument, removeDocument, getFileLink };

export const jobs = { deleteFiles };

export const sweepSteps = { deleteStrayUploads, deleteExpiredExports };
