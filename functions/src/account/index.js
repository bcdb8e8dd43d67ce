import { chooseRole } from './chooseRole.js';
import { dropCourt } from './dropCourt.js';
import { requestDeletion } from './requestDeletion.js';
import { submitAdvocateVerification } from './submitAdvocateVerification.js';
import { submitRunnerVerification } from './submitRunnerVerification.js';
import { syncAuthUser } from './syncAuthUser.js';
import { updateBilling } from './updateBilling.js';
import { updatePhone } from './updatePhone.js';
import { updatePortrait } from './updatePortrait.js';
import { withdrawDeletion } from './withdrawDeletion.js';

export const commands = {
  chooseRole,
  submitAdvocateVerification,
  submitRunnerVerification,
  updatePhone,
  updatePortrait,
  dropCourt,
  updateBilling,
  requestDeletion,
  withdrawDeletion,
};

export const jobs = { syncAuthUser };
