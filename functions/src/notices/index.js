export const jobs = {
  pushNotice: () => import('./deliverNotice.js'),
  sendNoticeMail: () => import('./deliverNotice.js'),
  mailNotice: () => import('./deliverNotice.js'),
  recordOperatorNotices: () => import('./recordOperatorNotices.js'),
  announceTask: () => import('./announceTask.js'),
};
