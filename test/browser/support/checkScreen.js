import path from 'node:path';
import { expect } from '@playwright/test';
import { findAccessibilityFaults } from './findAccessibilityFaults.js';
import { findLayoutFaults } from './findLayoutFaults.js';
import { DESKTOP_VIEWPORT, PHONE_VIEWPORT } from './viewports.js';

/**
 * Waits until the DOM is unchanged for a few frames, because axe misjudges contrast during a
 * transition. A looping animation never settles, so the wait has a frame limit.
 */
function waitForStableLayout(page) {
  return page.evaluate(async () => {
    const STABLE_FRAME_COUNT = 4;
    const MAX_FRAME_COUNT = 60;
    const isFinite = (animation) => animation.effect.getTiming().iterations !== Infinity;
    const isRunning = (animation) => isFinite(animation) && animation.playState === 'running';
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document.body, { attributes: true, childList: true, subtree: true });
    await document.fonts.ready;
    for (let frame = 0; frame < MAX_FRAME_COUNT && stableFrameCount < STABLE_FRAME_COUNT; frame++) {
      await new Promise(requestAnimationFrame);
      stableFrameCount = document.getAnimations().some(isRunning) ? 0 : stableFrameCount + 1;
    }
    observer.disconnect();
  });
}

async function checkLayout(page, name) {
  await waitForStableLayout(page);
  const faults = await page.evaluate(findLayoutFaults);
  expect.soft(faults, `layout of ${name} at ${page.viewportSize().width} px`).toEqual([]);
}

async function saveScreenshots(page, name, outputDirectory) {
  const originalViewport = page.viewportSize();
  for (const viewport of [PHONE_VIEWPORT, DESKTOP_VIEWPORT]) {
    await page.setViewportSize(viewport);
    await waitForStableLayout(page);
    await page.screenshot({ path: path.join(outputDirectory, `${name}-${viewport.width}.png`) });
  }
  await page.setViewportSize(originalViewport);
  await waitForStableLayout(page);
}

/**
 * Fails the test, without stopping it, on a serious or critical axe violation, clipped text or
 * horizontal overflow. With DASTI_SCREENSHOT_DIRECTORY set, also saves `<name>-<width>.png`.
 */
export async function checkScreen(page, name) {
  await checkLayout(page, name);
  expect.soft(await findAccessibilityFaults(page), `accessibility of ${name}`).toEqual([]);
  const outputDirectory = process.env.DASTI_SCREENSHOT_DIRECTORY;
  if (outputDirectory) await saveScreenshots(page, name, outputDirectory);
}
