import { SIGN_IN_CODE_TTL_MS, SIGN_IN_RESEND_DELAY_MS } from '@dasti/domain/limits';
import { postTask } from '../../dev/scenarios/tasks.js';
import { checkScreen, expect, readSignInCode, readTexts, test } from './support/fixtures.js';

const EMAIL = 'chamber12@dasti.test';

const getEmailField = (page) => page.getByRole('textbox', { name: 'E-mail address' });
const getCodeField = (page) => page.getByRole('textbox', { name: '6-digit code' });
const getRoleQuestion = (page) => page.getByRole('heading', { name: 'How will you use Dasti?' });

async function requestCode(page, typedEmail = EMAIL) {
  await getEmailField(page).fill(typedEmail);
  await page.getByRole('button', { name: 'Send code' }).click();
}

test('a mistyped address and a wrong code are explained, and can be corrected', async ({
  backend,
  openApp,
}) => {
  const page = await openApp(null);
  await expect(getEmailField(page)).toBeVisible();
  await checkScreen(page, 'sign-in');

  await requestCode(page, 'chamber12@dasti');
  await expect(page.getByRole('alert')).toContainText('The ending is missing');
  await requestCode(page, ' Chamber12@Dasti.TEST ');
  await expect(page.getByText(`We sent a code to ${EMAIL}`)).toBeVisible();

  const code = readSignInCode(backend, EMAIL);
  await getCodeField(page).fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('Tries left: 4');
  await checkScreen(page, 'sign-in-code');

  await getCodeField(page).fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(getRoleQuestion(page)).toBeVisible();
});

test('a new code can be requested after a wait, and replaces an expired one', async ({
  backend,
  openApp,
  advanceClock,
}) => {
  const page = await openApp(null);
  await requestCode(page);
  const resendButton = page.getByRole('button', { name: 'Send a new code' });
  await expect(resendButton).toBeDisabled();
  await advanceClock(SIGN_IN_RESEND_DELAY_MS);
  await expect(resendButton).toBeEnabled();

  await advanceClock(SIGN_IN_CODE_TTL_MS);
  await getCodeField(page).fill(readSignInCode(backend, EMAIL));
  await expect(page.getByRole('alert')).toContainText('expired');

  await resendButton.click();
  await expect(page.getByText('We sent a new code')).toBeVisible();
  await getCodeField(page).fill(readSignInCode(backend, EMAIL));
  await expect(getRoleQuestion(page)).toBeVisible();
});

test('a lost or failed reply leaves the user on the code screen, and a retry signs in', async ({
  backend,
  openApp,
}) => {
  const page = await openApp(null);
  await requestCode(page);
  await expect(getCodeField(page)).toBeVisible();
  await page.route('**/verifyCode', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await getCodeField(page).fill(readSignInCode(backend, EMAIL));
  await expect(page.getByRole('alert')).toContainText('Could not reach Dasti');

  await page.route('**/verifyCode', (route) => route.fulfill({ status: 503 }));
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('alert')).toContainText('Something went wrong on our side');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(getRoleQuestion(page)).toBeVisible();
});

test('signing up works with the keyboard alone', async ({ backend, openApp }) => {
  const page = await openApp(null);
  async function focusWithTabKey(control) {
    await expect(control).toBeVisible();
    const isFocused = () => control.evaluate((element) => element === document.activeElement);
    for (let pressCount = 0; pressCount < 10 && !(await isFocused()); pressCount++) {
      await page.keyboard.press('Tab');
    }
    await expect(control).toBeFocused();
  }

  await focusWithTabKey(getEmailField(page));
  await page.keyboard.type(`${EMAIL}\n`);
  await expect(getCodeField(page)).toBeFocused();
  await page.keyboard.type(readSignInCode(backend, EMAIL));
  for (const name of ['I am an advocate', 'Join as an advocate']) {
    await focusWithTabKey(page.getByRole('button', { name }));
    await page.keyboard.press('Enter');
  }
  await focusWithTabKey(page.getByRole('textbox', { name: 'Full name' }));
});

test('a link to a task leads there by way of sign-in, and again after a restart', async ({
  backend,
  advocate,
  openApp,
}) => {
  const task = await postTask(backend, { advocate });
  const page = await openApp(advocate, { path: `/tasks/${task.id}`, isFirstVisit: true });
  await expect(page.getByRole('button', { name: 'Cancel task' })).toBeVisible();

  await page.reload();
  await expect(page.getByRole('button', { name: 'Cancel task' })).toBeVisible();
  await expect(page).toHaveURL(`/tasks/${task.id}`);
});

test("the app starts in the device's language and remembers a change", async ({ openApp }) => {
  const page = await openApp(null, { language: 'hi' });
  await expect(
    page.getByRole('button', { name: readTexts('hi', 'signIn').sendCode }),
  ).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'hi');
  await checkScreen(page, 'sign-in-hi');

  await page.getByRole('tab', { name: 'English' }).click();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
});

test('Privacy and Terms can be read without signing in', async ({ backend, openApp }) => {
  const page = await openApp(null, { path: '/privacy' });
  const privacy = page.getByRole('dialog', { name: 'Privacy' });
  await expect(privacy).toContainText('deleted after 30 days');
  await expect(privacy).toContainText(backend.settings.supportEmail);
  await checkScreen(page, 'privacy-signed-out');

  await privacy.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Terms of use' }).click();
  await expect(page.getByRole('dialog', { name: 'Terms of use' })).toContainText('no legal advice');
});
