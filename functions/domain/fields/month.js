import { createIdentifierField } from './createField.js';

export const month = createIdentifierField((text, reject) =>
  /^2\d{3}-(?:0[1-9]|1[0-2])$/.test(text) ? text : reject('month_invalid'),
);
