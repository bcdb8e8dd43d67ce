import { HOUR_MS } from '@dasti/domain/durations';
import { getAppUrlsByRole, getUrls } from '../../dev/addresses.js';
import { createAdvocate, createRunner, signUp } from '../../dev/scenarios/people.js';
import { createDraft, readTask, startPayment } from '../../dev/scenarios/tasks.js';
import { readStack } from '../../dev/stack/stack.js';
import { checkScreen, expect, readSignInCode, signIn, test } from './support/fixtures.js';

function openDevPage(openApp) {
  return openApp(null, { path: getUrls(readStack()).devPage });
}

test('the dev page shows the sign-in mail that a function sent', async ({ backend, openApp }) => {
  const user = await signUp(backend);
  await openApp(user, { isFirstVisit: true });

  const page = await openDevPage(openApp);

  const mail = page.getByRole('region', { name: 'Mail' });
  await expect(mail).toContainText(readSignInCode(backend, user.email));
});

test('approving an unanswered payment on the dev page posts its task by webhook', async ({
  backend,
  advocate,
  openApp,
}) => {
  const task = await createDraft(backend, { advocate });
  const { gatewayRef } = await startPayment(backend, { advocate, task });
  await backend.gateway.completePayment(gatewayRef, 'unknown');
  const page = await openDevPage(openApp);
  const payments = page.getByRole('region', { name: 'Unanswered payments' });
  await expect(payments).toContainText('₹389.40');
  await checkScreen(page, 'dev-page');

  await payments.getByRole('button', { name: 'Approve' }).click();

  await expect.poll(() => readTask(backend, task.id)).toMatchObject({ status: 'posted' });
});

test('moving the clock on the dev page runs the scheduled sweep at the new time', async ({
  backend,
  createTask,
  openApp,
}) => {
  const task = await createTask('submitted');
  backend.clock.advance(47 * HOUR_MS);
  const page = await openDevPage(openApp);

  await page.getByRole('button', { name: '+1 hour' }).click();

  await expect(page.getByText(/Wednesday, 13 January,? 2027/)).toBeVisible();
  await expect(page.getByRole('button', { name: '+1 hour' })).toBeEnabled();
  expect(await readTask(backend, task.id)).toMatchObject({ status: 'done' });
});

test('two role addresses keep separate sessions in one browser profile', async ({
  backend,
  openApp,
}) => {
  const appUrls = getAppUrlsByRole(readStack());
  const advocatePage = await openApp(await createAdvocate(backend), {
    path: appUrls.advocate,
    isFirstVisit: true,
  });
  const runnerPage = await advocatePage.context().newPage();
  await runnerPage.goto(appUrls.runner);
  await signIn(runnerPage, backend, await createRunner(backend));

  await advocatePage.reload();

  await expect(advocatePage.getByText('No tasks yet')).toBeVisible();
  await expect(runnerPage.getByText('No open tasks at your courts')).toBeVisible();
});
