import { expect, test } from 'vitest';
import { splitScriptRuns } from './scriptRuns.js';

test.each([
  ['State/राज्य', ['State/', 'राज्य']],
  ['नहीं, यह', ['नहीं, यह']],
  ['ਸਿੰਘ बनाम Rao', ['ਸਿੰਘ ', 'बनाम ', 'Rao']],
  ['₹500👍🏽', ['₹500']],
])('"%s" splits into %j', (text, expectedRuns) => {
  expect(splitScriptRuns(text).map((run) => run.text)).toEqual(expectedRuns);
});
