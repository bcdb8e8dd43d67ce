import { SIGN_IN_RESEND_DELAY_MS } from '@dasti/domain/limits';
import { checkScreen, expect, test } from './support/fixtures.js';
import { getButton } from './support/locators.js';

const EMAIL = 'chamber14@dasti.test';

test('the backup code of a second e-mail signs in', async ({ backend, openApp, advanceClock }) => {
  const page = await openApp(null);
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(EMAIL);
  await getButton(page, 'Send code').click();
  await expect(page.getByRole('textbox', { name: '6-digit code' })).toBeVisible();
  await advanceClock(SIGN_IN_RESEND_DELAY_MS);
  await getButton(page, 'Send a new code').click();
  await getButton(page, 'Use a backup code').click();

  const { text } = backend.mailer.messages.findLast(({ to }) => to === EMAIL);
  const [backupCode] = text.match(/[\d-]{23}/);
  await page.getByRole('textbox', { name: '20-digit backup code' }).fill(backupCode);
  await checkScreen(page, 'sign-in-backup-code');
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('heading', { name: 'How will you use Dasti?' })).toBeVisible();
});
