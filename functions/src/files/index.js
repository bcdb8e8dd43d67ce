import { deleteExpiredExports, deleteFiles, deleteStrayUploads } from './deleteFiles.js';
import { requestUpload } from './requestUpload.js';

export const commands = { requestUpload };

export const jobs = { deleteFiles };

export const sweepSteps = { deleteStrayUploads, deleteExpiredExports };
