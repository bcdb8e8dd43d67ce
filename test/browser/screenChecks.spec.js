import { expect, test } from '@playwright/test';
import { findLayoutFaults } from './support/findLayoutFaults.js';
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

test('a console error is recorded as a problem, and a warning is not', async ({ page }) => {
  const problems = [];
  watchForProblems(page.context(), problems);

  await page.setContent('<script>console.warn("first"); console.error("second")</script>');

  await expect.poll(() => problems).toEqual(['Console error: second']);
});
