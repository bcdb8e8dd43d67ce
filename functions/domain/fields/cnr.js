import { createIdentifierField } from './createField.js';
import { stripLabel } from './stripLabel.js';

const CNR_LENGTH = 16;

/** The eCourts Case Number Record: state, district, establishment, serial and year. */
export const cnr = createIdentifierField((text, reject) => {
  const value = stripLabel(text.toUpperCase(), /^CNR/).replace(/[ /._-]/g, '');
  if (value.length !== CNR_LENGTH) {
    return reject('character_count', { expectedLength: CNR_LENGTH, actualLength: value.length });
  }
  return /^[A-Z]{4}\d{12}$/.test(value) ? value : reject('cnr_format');
});
