import { buildAgendaRows, summarizeDay } from './agenda';

const TODAY = '2027-01-11';

function createTask(id, fields) {
  return {
    id,
    court: 'ROHINI',
    filingDate: TODAY,
    status: 'accepted',
    receiptId: null,
    payoutPaise: 200_00,
    courtFeePaise: 50_00,
    ...fields,
  };
}

function getRowIds(tasks) {
  return buildAgendaRows(tasks).map(({ id }) => id);
}

test('groups tasks by date and then by court', () => {
  const tasks = [
    createTask('a', { filingDate: '2027-01-12' }),
    createTask('b'),
    createTask('c', { court: 'TIS_HAZARI' }),
    createTask('d'),
  ];

  expect(getRowIds(tasks)).toEqual([
    '2027-01-11/TIS_HAZARI',
    'c',
    '2027-01-11/ROHINI',
    'b',
    'd',
    '2027-01-12/ROHINI',
    'a',
  ]);
});

test('lists a submitted task last, unless its receipt was voided', () => {
  const tasks = [
    createTask('filed', { status: 'submitted', receiptId: 'receipt-1' }),
    createTask('voided', { status: 'submitted' }),
  ];

  expect(getRowIds(tasks)).toEqual(['2027-01-11/ROHINI', 'voided', 'awaiting', 'filed']);
});

test('the day includes overdue tasks and excludes later and filed ones', () => {
  const tasks = [
    createTask('overdue', { filingDate: '2027-01-09' }),
    createTask('due'),
    createTask('later', { filingDate: '2027-01-12' }),
    createTask('filed', { status: 'submitted', receiptId: 'receipt-1' }),
  ];

  expect(summarizeDay(tasks, TODAY)).toEqual({
    taskCount: 2,
    payoutPaise: 400_00,
    courtFeePaise: 100_00,
  });
});

test('a task that needs only a new receipt adds no court fee to the day', () => {
  expect(summarizeDay([createTask('voided', { status: 'submitted' })], TODAY).courtFeePaise).toBe(
    0,
  );
});
