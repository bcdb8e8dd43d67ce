import { CANCELLATION_WINDOW_MS } from '@dasti/domain/limits';
import { readTask } from '../../dev/scenarios/tasks.js';
import { blockBackend } from './support/blockBackend.js';
import { createPhotoFile, fillFileField } from './support/files.js';
import { checkScreen, expect, test } from './support/fixtures.js';
import { getButton, getCurrentStep, getTaskCard, getVisibleText } from './support/locators.js';
import { confirmTravelStep } from './support/runnerSteps.js';

const COMMAND_URL = '**/task';

const COMMANDS = [
  {
    buttonName: 'Accept',
    confirmButtonName: 'Yes, accept',
    fromStatus: 'posted',
    toStatus: 'accepted',
    nextButtonName: 'I am on the way',
  },
  {
    buttonName: 'I am on the way',
    confirmButtonName: 'Yes, tell the advocate',
    fromStatus: 'accepted',
    toStatus: 'on_the_way',
    nextButtonName: 'I am at court',
  },
];

for (const { buttonName, confirmButtonName, fromStatus, toStatus, nextButtonName } of COMMANDS) {
  test(`"${buttonName}" takes effect once when the network is cut around it`, async ({
    backend,
    runner,
    createTask,
    openTask,
  }) => {
    const task = await createTask(fromStatus);
    const page = await openTask(runner, task);
    const button = getButton(page, buttonName);
    await expect(button).toBeEnabled();

    await test.step('before the request: the button is disabled and says why', async () => {
      await page.context().setOffline(true);
      await expect(button).toBeDisabled();
      await expect(button.locator('..')).toContainText('You are offline');
      await checkScreen(page, `runner-offline-${fromStatus}`);
      await page.context().setOffline(false);
    });

    await test.step('during the request: the failure is shown and nothing changes', async () => {
      await page.route(COMMAND_URL, (route) => route.abort());
      await button.click();
      await getButton(page, confirmButtonName).click();
      await expect(page.getByRole('alert')).toContainText('reach Dasti');
      expect((await readTask(backend, task.id)).status).toBe(fromStatus);
    });

    await test.step('after the commit: the result appears on reconnecting', async () => {
      await page.route(COMMAND_URL, async (route) => {
        await page.context().setOffline(true);
        await route.fetch();
        await route.abort();
      });
      await getButton(page, confirmButtonName).click();
      await expect.poll(async () => (await readTask(backend, task.id)).status).toBe(toStatus);
      await page.unrouteAll({ behavior: 'wait' });
      await page.context().setOffline(false);
      await expect(getButton(page, nextButtonName)).toBeEnabled();
      await expect(page.getByRole('alert')).toHaveCount(0);
    });

    expect((await readTask(backend, task.id)).version).toBe(task.version + 1);
  });
}

test('a receipt photographed offline survives a restart and is sent with one tap', async ({
  backend,
  baseURL,
  runner,
  createTask,
  openTask,
}) => {
  const task = await createTask('at_court');
  const page = await openTask(runner, task);
  await expect(getButton(page, 'Submitted: send receipt')).toBeEnabled();
  await blockBackend(page, baseURL);
  await page.reload();
  await expect(getButton(page, 'Submitted: send receipt')).toBeDisabled();
  await fillFileField(page, getButton(page, 'Take photo'), await createPhotoFile('Receipt'));
  await expect(getVisibleText(page, /^Saved on this device/)).toBeVisible();
  await page.getByRole('textbox', { name: 'Filing or diary number' }).fill('CA/4471/2027');
  await checkScreen(page, 'runner-receipt-offline');

  await page.goto('/my-tasks');
  await expect(getTaskCard(page, task)).toContainText('Receipt not sent');
  await checkScreen(page, 'my-tasks-offline');
  await getTaskCard(page, task).click();
  await page.unrouteAll();
  await getButton(page, 'Submitted: send receipt').click();

  await expect(getCurrentStep(page)).toContainText('Submitted');
  expect((await readTask(backend, task.id)).filingNumber).toBe('CA/4471/2027');
});

test('a receipt can be kept when the signal was lost before "At court"', async ({
  runner,
  createTask,
  openTask,
  advanceClock,
}) => {
  const task = await createTask('on_the_way');
  await advanceClock(CANCELLATION_WINDOW_MS);
  const page = await openTask(runner, task);
  await expect(getButton(page, 'I am at court')).toBeEnabled();

  await page.context().setOffline(true);
  await fillFileField(page, getButton(page, 'Take photo'), await createPhotoFile('Receipt'));
  await page.context().setOffline(false);
  await confirmTravelStep(page, 'I am at court');
  await getButton(page, 'Submitted: send receipt').click();

  await expect(getCurrentStep(page)).toContainText('Submitted');
});
