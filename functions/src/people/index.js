import { findDuplicates } from './findDuplicates.js';
import { findPeople } from './findPeople.js';
import { restoreUser } from './restoreUser.js';
import { reviewVerification } from './reviewVerification.js';
import { flagTasksOfRecentSuspensions } from './suspendedTasks.js';
import { suspendUser } from './suspendUser.js';

export const commands = {
  reviewVerification,
  findDuplicates,
  findPeople,
  suspendUser,
  restoreUser,
};

export const sweepSteps = { flagTasksOfRecentSuspensions };
