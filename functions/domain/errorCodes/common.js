export const COMMON_ERRORS = {
  not_signed_in: ['unauthenticated', 'The request has no ID token from the custom provider.'],
  forbidden: ['permission-denied', "The caller's role is not allowed to run this command."],
  account_suspended: ['permission-denied', "The caller's account is suspended."],
  account_erased: ['permission-denied', "The caller's account is erased."],
  not_approved: ['permission-denied', "The caller's verification is not approved."],
  record_changed: ['aborted', 'version does not match the stored record.'],
  not_found: ['not-found', 'The record does not exist or the caller cannot read it.'],
  invalid_input: ['invalid-argument', 'An input field is invalid.'],
  request_too_large: ['invalid-argument', 'The request body exceeds the size limit.'],
  rate_limited: ['resource-exhausted', 'The rate limit is exceeded.'],
  server_busy: ['aborted', 'The transaction was aborted by contention. Retry the request.'],
  internal: ['internal', 'An unexpected server error occurred.'],
};
