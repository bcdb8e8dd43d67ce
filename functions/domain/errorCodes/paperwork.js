export const PAPERWORK_ERRORS = {
  statement_too_large: ['resource-exhausted', 'The statement exceeds the row count limit.'],
};
