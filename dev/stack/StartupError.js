/** A failure that the developer can fix. `npm run dev` prints its message without a stack trace. */
export class StartupError extends Error {
  name = 'StartupError';
}
