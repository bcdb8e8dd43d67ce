/** A Notifier that appends to `calls`. After `setFailure(error)` it rejects, until `setFailure(null)`. */
export function createRecordingNotifier() {
  const calls = [];
  let failure = null;
  return {
    calls,
    setFailure(error) {
      failure = error;
    },
    async notify(userId, kind, taskId) {
      if (failure) throw failure;
      calls.push({ userId, kind, taskId });
    },
  };
}
