import { ACCOUNT_ERRORS } from './errorCodes/account.js';
import { COMMON_ERRORS } from './errorCodes/common.js';
import { FILE_ERRORS } from './errorCodes/file.js';
import { MONEY_ERRORS } from './errorCodes/money.js';
import { PAPERWORK_ERRORS } from './errorCodes/paperwork.js';
import { TASK_ERRORS } from './errorCodes/task.js';

/** Maps each error code to `[callableStatus, technicalMessage]`. The app translates the code. */
export const ERRORS = {
  ...COMMON_ERRORS,
  ...ACCOUNT_ERRORS,
  ...TASK_ERRORS,
  ...FILE_ERRORS,
  ...MONEY_ERRORS,
  ...PAPERWORK_ERRORS,
};

/** An expected refusal. `details` is sent to the caller, so it holds only what the caller may read. */
export class DomainError extends Error {
  constructor(code, details = {}) {
    const [status, message] = ERRORS[code];
    super(Object.keys(details).length > 0 ? `${message} ${JSON.stringify(details)}` : message);
    this.name = 'DomainError';
    this.code = code;
    this.status = status;
    this.details = details;
  }
}
