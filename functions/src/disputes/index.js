export const commands = {
  openDispute: () => import('./openDispute.js'),
  resolveDispute: () => import('./resolveDispute.js'),
  withdrawDispute: () => import('./withdrawDispute.js'),
};
