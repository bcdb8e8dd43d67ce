export const PAPERWORK_ERRORS = {};
