const RETRYABLE_CODES = ['unreachable', 'server_busy', 'internal'];

/** An error whose `code` is a key of the `errors` translations, with `details` as its values. */
export class AppError extends Error {
  constructor(code, { details = {}, cause } = {}) {
    super(`The request failed with code ${code}.`, { cause });
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

export const OFFLINE_ERROR = new AppError('offline');

/** True when the server gave no verdict, so the request may or may not have taken effect. */
export function isRetryableError(error) {
  return RETRYABLE_CODES.includes(error.code);
}
