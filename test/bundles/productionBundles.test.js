import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { DEV_PROJECT_ID } from '../../dev/addresses.js';
import { DEV_SETTINGS } from '../../dev/settings.js';
import { resolveFromRoot } from '../../dev/stack/paths.js';
import { TEST_LOGINS } from '../../dev/testLogins.js';

/** Each marker is a string that survives minification, with the dev file that contains it. */
const DEV_MARKERS = [
  ...Object.values(TEST_LOGINS).map(({ email }) => [email, 'dev/testLogins.js']),
  [DEV_SETTINGS.signInCodeSecret, 'dev/settings.js'],
  [DEV_SETTINGS.supportEmail, 'dev/settings.js'],
  [DEV_PROJECT_ID, 'dev/addresses.js'],
  ['firestoreWebsocket', 'dev/addresses.js'],
  ['gateway/completePayment', 'dev/app/StandInPaymentSheet.js'],
  ['Leave unanswered', 'dev/app/StandInPaymentSheet.js'],
];

/** Each bundle's directory, with a string of the product that it must contain. */
const BUNDLES = [
  ['mobile/dist/_expo/static/js/android', 'tasks.acceptTask'],
  ['mobile/dist/_expo/static/js/ios', 'tasks.acceptTask'],
  ['mobile/dist/_expo/static/js/web', 'tasks.acceptTask'],
  ['functions/dist', 'already_taken'],
];

/** Hermes bytecode stores ASCII strings verbatim, so it can be searched like JavaScript. */
function readBundles(directory) {
  return readdirSync(directory)
    .map((fileName) => readFileSync(path.join(directory, fileName), 'latin1'))
    .join('\n');
}

test.each(DEV_MARKERS)('the marker %s occurs in %s', (marker, sourcePath) => {
  expect(readFileSync(resolveFromRoot(sourcePath), 'utf8')).toContain(marker);
});

describe.each(BUNDLES)('the bundle in %s', (directory, productString) => {
  const bundle = readBundles(resolveFromRoot(directory));

  test("holds the product's strings in searchable form", () => {
    expect(bundle.includes(productString)).toBe(true);
  });

  test('holds no test login, stand-in or dev setting', () => {
    expect(DEV_MARKERS.filter(([marker]) => bundle.includes(marker))).toEqual([]);
  });

  test('holds no emulator address', () => {
    expect(bundle.match(/(127\.0\.0\.1|10\.0\.2\.2):\d+/g)).toBeNull();
  });
});
