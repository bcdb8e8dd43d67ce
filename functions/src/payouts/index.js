export const commands = {
  getPayoutCsvLink: () => import('./getPayoutCsvLink.js'),
  listOwed: () => import('./listOwed.js'),
  markPayoutPaid: () => import('./markPayoutPaid.js'),
  releasePayout: () => import('./releasePayout.js'),
  startPayout: () => import('./startPayout.js'),
};
