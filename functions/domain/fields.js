import { aadhaarLast4 } from './fields/aadhaarLast4.js';
import { calendarDate } from './fields/calendarDate.js';
import { cnr } from './fields/cnr.js';
import { copyCount } from './fields/copyCount.js';
import { email } from './fields/email.js';
import { enrolmentId } from './fields/enrolmentId.js';
import * as freeTextFields from './fields/freeText.js';
import { gstin } from './fields/gstin.js';
import { month } from './fields/month.js';
import { phone } from './fields/phone.js';
import { rupees } from './fields/rupees.js';
import { signInCode } from './fields/signInCode.js';
import { stateBar } from './fields/stateBar.js';
import { stateCode } from './fields/stateCode.js';
import { timeOfDay } from './fields/timeOfDay.js';
import { upiId } from './fields/upiId.js';
import { wholeRupees } from './fields/wholeRupees.js';

/** One zod schema per field, from typed text to stored value, for both the app and the server. */
export const fields = {
  ...freeTextFields,
  aadhaarLast4,
  calendarDate,
  cnr,
  copyCount,
  email,
  enrolmentId,
  gstin,
  month,
  phone,
  rupees,
  signInCode,
  stateBar,
  stateCode,
  timeOfDay,
  upiId,
  wholeRupees,
};
