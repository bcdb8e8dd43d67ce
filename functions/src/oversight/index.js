export const commands = {
  confirmTask: () => import('./settlementCommand.js'),
  cancelTask: () => import('./settlementCommand.js'),
  refundTask: () => import('./settlementCommand.js'),
  settleCourtFee: () => import('./settleCourtFee.js'),
  voidReceipt: () => import('./voidReceipt.js'),
};
