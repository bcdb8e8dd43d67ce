export const commands = {
  saveDraft: () => import('./saveDraft.js'),
  discardDraft: () => import('./discardDraft.js'),
  copyTask: () => import('./copyTask.js'),
};

export const sweepSteps = {
  deleteAbandonedDrafts: () => import('./deleteAbandonedDrafts.js'),
};
