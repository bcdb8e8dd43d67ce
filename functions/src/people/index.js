import { eraseUser } from './eraseUser.js';
import { runErasure, runFinalErasurePasses } from './erasure/runErasure.js';
import { findDuplicates } from './findDuplicates.js';
import { findPeople } from './findPeople.js';
import { getErasureBlockers } from './getErasureBlockers.js';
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
  getErasureBlockers,
  eraseUser,
};

export const jobs = { runErasure };

export const sweepSteps = { flagTasksOfRecentSuspensions, runFinalErasurePasses };
