/** A mailer that appends to `messages`. After `setFailure(error)` it rejects, until `setFailure(null)`. */
export function createRecordingMailer() {
  const messages = [];
  let failure = null;
  return {
    messages,
    setFailure(error) {
      failure = error;
    },
    async send({ to, subject, text }) {
      if (failure) throw failure;
      messages.push({ to, subject, text });
    },
  };
}
