export const FILE_ERRORS = {};
