import { buildCalendars, listExceptions, setDayState } from './calendarEdits';

const SUNDAY = '2027-01-17';
const TUESDAY = '2027-01-26';
const EMPTY_CALENDAR = { closures: [], workingDays: [], cutoffTime: '15:30' };
const EDITED_CALENDAR = {
  closures: [{ date: TUESDAY, note: 'Republic Day' }],
  workingDays: [SUNDAY],
  cutoffTime: '15:30',
};

test('a calendar has its stored version, or 0 when none is stored', () => {
  const calendars = buildCalendars([
    { id: 'TIS_HAZARI', ...EMPTY_CALENDAR, version: 3 },
    { id: 'ROHINI', ...EMPTY_CALENDAR },
  ]);
  expect(calendars).toMatchObject([
    { court: 'TIS_HAZARI', version: 3 },
    { court: 'ROHINI', version: 0 },
    { court: 'PATIALA_HOUSE', version: 0 },
  ]);
});

test('closing a weekday stores a closure', () => {
  const calendar = setDayState(EMPTY_CALENDAR, {
    date: TUESDAY,
    isClosed: true,
    note: 'Republic Day',
  });
  expect(calendar).toEqual({ ...EDITED_CALENDAR, workingDays: [] });
});

test('opening a Sunday stores a working day', () => {
  expect(setDayState(EMPTY_CALENDAR, { date: SUNDAY, isClosed: false })).toEqual({
    ...EDITED_CALENDAR,
    closures: [],
  });
});

test('reopening a weekday only removes its closure', () => {
  expect(setDayState(EDITED_CALENDAR, { date: TUESDAY, isClosed: false })).toEqual({
    ...EDITED_CALENDAR,
    closures: [],
  });
});

test('closing an opened Sunday only removes its working day', () => {
  expect(setDayState(EDITED_CALENDAR, { date: SUNDAY, isClosed: true })).toEqual({
    ...EDITED_CALENDAR,
    workingDays: [],
  });
});

test('past exceptions are not listed', () => {
  expect(listExceptions(EDITED_CALENDAR, '2027-01-18')).toEqual([
    { date: TUESDAY, note: 'Republic Day', isClosed: true },
  ]);
});
