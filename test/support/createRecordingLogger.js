/** A logger that appends `{ severity, message, ...fields }` to `entries`. */
export function createRecordingLogger() {
  const entries = [];
  const createWriter = (severity) => (message, fields) => {
    entries.push({ severity, message, ...fields });
  };
  return {
    entries,
    info: createWriter('info'),
    warn: createWriter('warn'),
    error: createWriter('error'),
  };
}
