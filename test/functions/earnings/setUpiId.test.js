import { expect, test } from 'vitest';
import { setUpFixture } from '../../support/setUpFixture.js';

const fixture = await setUpFixture();

/** Resolves to the messages that the change mailed. */
async function setUpiId(upiId) {
  const { backend, runner } = fixture;
  await backend.runJobs();
  const previousCount = backend.mailer.messages.length;
  await backend.call(runner, 'earnings.setUpiId', { upiId });
  await backend.runJobs();
  return backend.mailer.messages.slice(previousCount);
}

test('stores the normalised UPI ID', async () => {
  await setUpiId(' Desk.Rohini@OKBank ');
  const { upiId } = await fixture.readRecord(`runnerProfiles/${fixture.runner.id}`);
  expect(upiId).toBe('desk.rohini@okbank');
});

test('mails a change to the runner', async () => {
  expect(await setUpiId('changed@okbank')).toMatchObject([{ to: fixture.runner.email }]);
});

test('mails nothing when the UPI ID is the same', async () => {
  await setUpiId('same@okbank');
  expect(await setUpiId('Same@okbank')).toEqual([]);
});

test('refuses an e-mail address', async () => {
  await expect(setUpiId('desk@example.com')).rejects.toMatchObject({
    details: { field: 'upiId', cause: 'upi_is_email' },
  });
});
