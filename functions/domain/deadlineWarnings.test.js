import { expect, test } from 'vitest';
import { getCutoffInstant, getWarningDueAt } from './deadlineWarnings.js';
import { getIstInstant, toIstTime } from './istDates.js';

const filingDate = '2027-01-11';

test.each([
  ['posted', '08:00', null, '11:00'],
  ['posted', '08:00', '13:00', '09:00'],
  ['posted', '12:00', null, '12:15'],
  ['accepted', '08:00', null, '13:00'],
  ['on_the_way', '13:10', null, '13:40'],
])(
  'a task %s since %s with cut-off %s is warned of at %s',
  (status, since, cutoffTime, expectedTime) => {
    const startedAt = getIstInstant(filingDate, since);
    const dueAt = getWarningDueAt({
      status,
      cutoffAt: getCutoffInstant({ calendar: { cutoffTime }, filingDate }),
      postedAt: startedAt,
      acceptedAt: status === 'posted' ? null : startedAt,
    });
    expect(toIstTime(dueAt)).toBe(expectedTime);
  },
);

test('a task at court has no warning', () => {
  expect(getWarningDueAt({ status: 'at_court' })).toBeNull();
});
