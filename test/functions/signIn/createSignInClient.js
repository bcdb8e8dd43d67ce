import { randomUUID } from 'node:crypto';

/** Calls the sign-in commands for one e-mail address, by default a new one, from one source. */
export function createSignInClient(backend, options = {}) {
  const { email = `${randomUUID()}@example.com`, sourceAddress = '192.0.2.1' } = options;
  const callCommand = (commandName, input) =>
    backend.call(null, `signIn.${commandName}`, { email, ...input }, { sourceAddress });
  const listMessages = () => backend.mailer.messages.filter(({ to }) => to === email);
  const readCode = () => listMessages().at(-1).text.match(/\d{6}/)[0];

  return {
    email,
    listMessages,
    readCode,
    readBackupCode: () =>
      listMessages()
        .at(-1)
        .text.match(/[\d-]{23}/)?.[0] ?? null,
    requestCode: (input) => callCommand('requestCode', input),
    verifyCode: (code = readCode(), input) => callCommand('verifyCode', { code, ...input }),
    /** Resolves to the error code of the refusal. */
    submitIncorrectCode: () =>
      callCommand('verifyCode', { code: readCode() === '000000' ? '111111' : '000000' }).catch(
        (error) => error.code,
      ),
  };
}
