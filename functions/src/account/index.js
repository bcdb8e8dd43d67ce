export const commands = {
  chooseRole: () => import('./chooseRole.js'),
  submitAdvocateVerification: () => import('./submitAdvocateVerification.js'),
  submitRunnerVerification: () => import('./submitRunnerVerification.js'),
  updatePhone: () => import('./updatePhone.js'),
  updatePortrait: () => import('./updatePortrait.js'),
  dropCourt: () => import('./dropCourt.js'),
  updateBilling: () => import('./updateBilling.js'),
  requestDeletion: () => import('./requestDeletion.js'),
  withdrawDeletion: () => import('./withdrawDeletion.js'),
};

export const jobs = {
  syncAuthUser: () => import('./syncAuthUser.js'),
};
