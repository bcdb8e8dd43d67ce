/**
 * The loggable form of an error. The message is omitted, because SMTP, storage and parser errors
 * quote addresses, links and file content.
 */
export function describeError(error) {
  const stackFrames = String(error?.stack ?? '')
    .replace(error?.message ?? '', '')
    .split('\n')
    .filter((line) => line.startsWith('    at '))
    .map((line) => line.trim());
  return { name: error?.name, code: error?.code, stackFrames };
}
