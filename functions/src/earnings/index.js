export const commands = {
  claimCourtFee: () => import('./claimCourtFee.js'),
  getSummary: () => import('./getSummary.js'),
  setUpiId: () => import('./setUpiId.js'),
};
