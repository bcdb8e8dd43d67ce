export const commands = {
  checkPayment: () => import('./checkPayment.js'),
  createPayment: () => import('./createPayment.js'),
  retryRefund: () => import('./retryRefund.js'),
  takeOverRefund: () => import('./takeOverRefund.js'),
  releaseRefund: () => import('./releaseRefund.js'),
  recordManualRefund: () => import('./recordManualRefund.js'),
  voidManualRefund: () => import('./voidManualRefund.js'),
};

export const jobs = {
  sendRefund: () => import('./sendRefund.js'),
};

export const sweepSteps = {
  reconcilePayments: () => import('./reconcilePayments.js'),
};
