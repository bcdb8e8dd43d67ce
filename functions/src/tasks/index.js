export const commands = {
  acceptTask: () => import('./acceptTask.js'),
  markOnTheWay: () => import('./statusCommands.js'),
  markAtCourt: () => import('./statusCommands.js'),
  submitReceipt: () => import('./submitReceipt.js'),
  confirmTask: () => import('./statusCommands.js'),
  cancelTask: () => import('./statusCommands.js'),
  sendMessage: () => import('./sendMessage.js'),
  reportBlocker: () => import('./reportBlocker.js'),
  clearBlocker: () => import('./clearBlocker.js'),
  abandonTask: () => import('./abandonTask.js'),
};

export const sweepSteps = {
  autoConfirmTasks: () => import('./automaticActions.js'),
  expireUnacceptedTasks: () => import('./automaticActions.js'),
  warnOfDeadlines: () => import('./reminders.js'),
  remindOfAutoConfirmation: () => import('./reminders.js'),
  remindOfReadyCopies: () => import('./reminders.js'),
};
