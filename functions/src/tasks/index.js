import { abandonTask } from './abandonTask.js';
import { acceptTask } from './acceptTask.js';
import { autoConfirmTasks, expireUnacceptedTasks } from './automaticActions.js';
import { clearBlocker } from './clearBlocker.js';
import { remindOfAutoConfirmation, remindOfReadyCopies, warnOfDeadlines } from './reminders.js';
import { reportBlocker } from './reportBlocker.js';
import { sendMessage } from './sendMessage.js';
import { submitReceipt } from './submitReceipt.js';
import { createTaskCommand } from './taskCommand.js';

export const commands = {
  acceptTask,
  markOnTheWay: createTaskCommand({ role: 'runner', action: 'markOnTheWay' }),
  markAtCourt: createTaskCommand({ role: 'runner', action: 'markAtCourt' }),
  submitReceipt,
  confirmTask: createTaskCommand({ role: 'advocate', action: 'confirm' }),
  cancelTask: createTaskCommand({ role: 'advocate', action: 'cancel' }),
  sendMessage,
  reportBlocker,
  clearBlocker,
  abandonTask,
};

export const sweepSteps = {
  autoConfirmTasks,
  expireUnacceptedTasks,
  warnOfDeadlines,
  remindOfAutoConfirmation,
  remindOfReadyCopies,
};
