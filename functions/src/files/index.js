export const commands = {
  requestUpload: () => import('./requestUpload.js'),
  attachDocument: () => import('./attachDocument.js'),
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
