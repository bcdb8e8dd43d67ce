import { DEV_PROJECT_ID } from '../../dev/addresses.js';
import { describeIndex } from '../../dev/deployment/indexes.js';
import { createAdvocate } from '../../dev/scenarios/people.js';
import { createDraft } from '../../dev/scenarios/tasks.js';
import { fetchUsedIndexes } from '../../dev/stack/emulatorApi.js';
import { findAccessibilityFaults } from './support/findAccessibilityFaults.js';
import { findLayoutFaults } from './support/findLayoutFaults.js';
import { checkScreen, expect, test } from './support/fixtures.js';
import { watchForProblems } from './support/watchForProblems.js';

const TEXT = 'रसीद अपलोड करें और काम पूरा करें';
const CLIPPED = [`Clipped: ${TEXT}`];
const LAYOUT_CASES = [
  ['wraps', 'overflow: hidden', []],
  ['scrolls', 'height: 20px; overflow: auto', []],
  ['ends in an ellipsis', 'white-space: nowrap; overflow: hidden; text-overflow: ellipsis', []],
  ['is cut at the side', 'white-space: nowrap; overflow: hidden', CLIPPED],
  ['is cut at the bottom', 'height: 20px; overflow: hidden', CLIPPED],
  ['widens the page', 'width: 900px', ['Horizontal overflow']],
];

for (const [description, style, expectedFaults] of LAYOUT_CASES) {
  const verb = expectedFaults.length > 0 ? 'reports' : 'accepts';
  test(`the layout check ${verb} text that ${description}`, async ({ page }) => {
    await page.setContent(`<div style="width: 80px; ${style}">${TEXT}</div>`);

    expect(await page.evaluate(findLayoutFaults)).toEqual(expectedFaults);
  });
}

test('the accessibility check reports a button without a name', async ({ page }) => {
  await page.setContent('<html lang="en"><title>Form</title><button></button></html>');

  expect(await findAccessibilityFaults(page)).toEqual([expect.stringMatching(/^button-name/)]);
});

test('a console error is recorded as a problem, and a warning is not', async ({ page }) => {
  const problems = [];
  watchForProblems(page.context(), problems);

  await page.setContent('<script>console.warn("first"); console.error("second")</script>');

  await expect.poll(() => problems).toEqual(['Console error: second']);
});

test("the index check sees the app's own queries", async ({ backend, openApp }) => {
  await openApp(await createAdvocate(backend));

  await expect
    .poll(async () => (await fetchUsedIndexes(DEV_PROJECT_ID)).map(describeIndex))
    .toContain('taskDetails: advocateId, status, filingDate');
});

test('the stand-in payment sheet shows the amount of the order', async ({
  backend,
  advocate,
  openFeeReview,
}) => {
  const draft = await createDraft(backend, { advocate });
  const page = await openFeeReview(draft);

  await page.getByRole('button', { name: 'Pay ₹389.40' }).click();

  await expect(page.getByRole('dialog', { name: 'Test payment' })).toContainText('₹389.40');
  await checkScreen(page, 'stand-in-payment-sheet');
});
