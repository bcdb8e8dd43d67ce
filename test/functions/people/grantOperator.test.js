import { execaNode } from 'execa';
import { expect, test } from 'vitest';
import { signUp } from '../../../dev/scenarios/people.js';
import { grantOperator } from '../../../functions/src/people/grantOperator.js';
import { setUpBackend } from '../../support/setUpFixture.js';
import { readUser } from '../../support/storedRecords.js';

const backend = await setUpBackend();

/** The script inherits the emulator addresses from this process's environment. */
function runScript(scriptArguments) {
  return execaNode('functions/scripts/grantOperator.js', scriptArguments, {
    env: { GOOGLE_CLOUD_PROJECT: backend.projectId },
    nodeOptions: [],
    reject: false,
  });
}

test('the script creates an operator who then signs in with a code', async () => {
  const { exitCode } = await runScript(['--email', 'Desk@Example.org', '--name', 'Meera Nair']);
  const user = await signUp(backend, { email: 'desk@example.org' });

  expect(exitCode).toBe(0);
  expect(await readUser(backend, user)).toMatchObject({ role: 'operator', fullName: 'Meera Nair' });
  expect((await backend.auth.getUser(user.id)).customClaims).toEqual({ role: 'operator' });
});

test('the script prints its usage when an argument is missing', async () => {
  expect(await runScript(['--email', 'desk@example.org'])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Usage: '),
  });
});

test('an existing account without a role becomes the operator', async () => {
  const { id, email } = await signUp(backend);
  expect(await grantOperator(backend, { email, fullName: 'Meera Nair' })).toEqual({ userId: id });
});

test('an advocate cannot become an operator', async () => {
  const { email } = await signUp(backend, { role: 'advocate' });
  await expect(grantOperator(backend, { email, fullName: 'Anita Sharma' })).rejects.toMatchObject({
    code: 'role_already_chosen',
  });
});
