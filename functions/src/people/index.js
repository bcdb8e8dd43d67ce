export const commands = {
  reviewVerification: () => import('./reviewVerification.js'),
  findDuplicates: () => import('./findDuplicates.js'),
  findPeople: () => import('./findPeople.js'),
  suspendUser: () => import('./suspendUser.js'),
  restoreUser: () => import('./restoreUser.js'),
  getErasureBlockers: () => import('./getErasureBlockers.js'),
  eraseUser: () => import('./eraseUser.js'),
};

export const jobs = {
  runErasure: () => import('./erasure/runErasure.js'),
};

export const sweepSteps = {
  runFinalErasurePasses: () => import('./erasure/runErasure.js'),
};
