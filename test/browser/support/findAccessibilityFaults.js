import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const AXE_PATH = createRequire(import.meta.url).resolve('axe-core/axe.min.js');
const AXE_SOURCE = readFileSync(AXE_PATH, 'utf8');

/** Runs in the page. */
async function listSeriousViolations() {
  const { violations } = await window.axe.run({
    resultTypes: ['violations'],
    // This rule visits every element, and its impact is never above moderate.
    rules: { region: { enabled: false } },
  });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Resolves to a description of each serious or critical axe violation. */
export async function findAccessibilityFaults(page) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(AXE_SOURCE);
  return page.evaluate(listSeriousViolations);
}
