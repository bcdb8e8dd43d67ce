export const commands = {
  requestUpload: () => import('./requestUploads.js'),
  requestUploads: () => import('./requestUploads.js'),
  attachDocument: () => import('./attachDocuments.js'),
  attachDocuments: () => import('./attachDocuments.js'),
  removeDocument: () => import('./removeDocument.js'),
  getFileLink: () => import('./getFileLink.js'),
};

export const jobs = {
  deleteFiles: () => import('./deleteFiles.js'),
};

export const sweepSteps = {
  deleteStrayUploads: () => import('./deleteFiles.js'),
  deleteExpiredExports: () => import('./deleteFiles.js'),
};
