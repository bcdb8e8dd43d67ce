import { createIdentifierField } from './createField.js';
import { stripLabel } from './stripLabel.js';

const LABEL_PATTERN = /^(?:upi|vpa)(?= [^@])/;
const PAYMENT_LINK_PATTERN = /^upi:\/\/pay\?(?:.*&)?pa=([^&]+)/;
const UPI_ID_PATTERN = /^[a-z\d][\w.-]{0,254}@[a-z][a-z\d]{1,63}$/;

/** Accepts a UPI ID, or the `upi://pay` link of a QR code. */
export const upiId = createIdentifierField((typedText, reject) => {
  const text = typedText.toLowerCase();
  const linkedId = text.match(PAYMENT_LINK_PATTERN)?.[1].replace('%40', '@');
  const value = (linkedId ?? stripLabel(text, LABEL_PATTERN)).replace(/ ?@ ?/, '@');
  if (!value.includes('@')) return reject('upi_no_at_sign');
  if (/@[^@ ]+\.[a-z]{2,}$/.test(value)) return reject('upi_is_email');
  return UPI_ID_PATTERN.test(value) ? value : reject('upi_format');
});
