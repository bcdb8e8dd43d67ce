/** Records a background failure that the app survives and that the user cannot act on. */
export function logWarning(message, error) {
  // eslint-disable-next-line no-console -- The device log is the app's only diagnostic output.
  console.warn(message, error);
}
