export const MONEY_ERRORS = {};
