import { addDaysToDate, getIstInstant, toIstDate } from '@dasti/domain/istDates';
import { beforeEach, expect, test } from 'vitest';
import { setUpFixture } from '../../support/setUpFixture.js';
import { TEST_START_AT } from '../../support/testTime.js';

const TOMORROW = addDaysToDate(toIstDate(TEST_START_AT), 1);
const CLOSURES = [{ date: TOMORROW, note: 'Bar election' }];
const fixture = await setUpFixture();

async function saveCalendar(calendar) {
  const emptyCalendar = { court: 'ROHINI', closures: [], workingDays: [], cutoffTime: null };
  await fixture.callAsOperator('courts.saveCourtCalendar', { ...emptyCalendar, ...calendar });
  await fixture.backend.runJobs();
}

beforeEach(() => saveCalendar());

test('a new closure notifies both parties of a task on that date once', async () => {
  const task = await fixture.createTask('accepted', { filingDate: TOMORROW });
  await saveCalendar({ closures: CLOSURES });
  await saveCalendar({ closures: CLOSURES, cutoffTime: '14:00' });
  expect(await fixture.listRecipientIds(task, 'court_closed')).toEqual(
    [fixture.advocate.id, fixture.runner.id].sort(),
  );
});

test('a closure of another court notifies nobody', async () => {
  const task = await fixture.createTask('posted', { filingDate: TOMORROW });
  await saveCalendar({ court: 'TIS_HAZARI', closures: CLOSURES });
  expect(await fixture.listRecipientIds(task, 'court_closed')).toEqual([]);
});

test('an earlier cut-off moves the warning of a posted task', async () => {
  const task = await fixture.createTask('posted', { filingDate: TOMORROW });
  await saveCalendar({ cutoffTime: '13:30' });
  expect((await fixture.readTask(task)).warningDueAt).toBe(getIstInstant(TOMORROW, '09:30'));
});

test('past and repeated dates are not stored', async () => {
  await saveCalendar({ closures: [{ date: '2020-01-01' }, ...CLOSURES, ...CLOSURES] });
  expect((await fixture.readRecord('courtCalendars/ROHINI')).closures).toEqual(CLOSURES);
});

test('a save from an outdated version cannot delete a newer closure', async () => {
  const { version } = await fixture.readRecord('courtCalendars/ROHINI');
  await saveCalendar({ version, closures: CLOSURES });
  await expect(saveCalendar({ version, cutoffTime: '14:00' })).rejects.toMatchObject({
    code: 'record_changed',
  });
  expect((await fixture.readRecord('courtCalendars/ROHINI')).closures).toEqual(CLOSURES);
});
