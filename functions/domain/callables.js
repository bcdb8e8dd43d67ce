export const FUNCTIONS_REGION = 'asia-south1';

/** Commands that are deployed as callables of their own. Their request data is the input itself. */
export const DEDICATED_CALLABLES = {
  requestCode: 'signIn.requestCode',
  verifyCode: 'signIn.verifyCode',
  createPayment: 'payments.createPayment',
};

/**
 * Callables that serve every command of the listed areas, because each deployed function has its
 * own cold start. Their request data names the command, as in `{ command: 'tasks.acceptTask' }`.
 */
export const GROUPED_CALLABLES = {
  account: ['account', 'people'],
  task: ['drafts', 'tasks', 'courts'],
  file: ['files', 'paperwork'],
  money: ['payments', 'fees', 'earnings', 'payouts', 'books', 'disputes', 'oversight'],
};

export function getCallableName(commandName) {
  const [area] = commandName.split('.');
  return (
    Object.keys(DEDICATED_CALLABLES).find((name) => DEDICATED_CALLABLES[name] === commandName) ??
    Object.keys(GROUPED_CALLABLES).find((name) => GROUPED_CALLABLES[name].includes(area))
  );
}
