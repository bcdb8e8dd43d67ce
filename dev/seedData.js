import { findNextOpenDate } from '@dasti/domain/courtCalendar';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@dasti/domain/durations';
import { toIstDate } from '@dasti/domain/istDates';
import { seedFees } from './scenarios/fees.js';
import { createAdvocate, createOperator, createRunner, signUp } from './scenarios/people.js';
import { advanceTask, createTaskInStatus, postTask } from './scenarios/tasks.js';
import { TEST_LOGINS } from './testLogins.js';

const STEP_STATUSES = ['accepted', 'on_the_way', 'at_court', 'submitted', 'done'];
const STEP_DURATION_MS = 25 * MINUTE_MS;

/** Oldest first, because the clock only moves forward while they are created. */
const SAMPLE_TASKS = [
  {
    ageMs: 3 * DAY_MS,
    status: 'done',
    court: 'TIS_HAZARI',
    service: 'EF_IA',
    caseNumber: 'CS SCJ/482/2025',
    caseTitle: 'Gupta Textiles vs. Northern Logistics',
  },
  {
    ageMs: 20 * HOUR_MS,
    status: 'submitted',
    court: 'PATIALA_HOUSE',
    service: 'PF_RC',
    caseNumber: 'CC NI ACT/1907/2025',
    caseTitle: 'Sunita Verma vs. Rakesh Bansal',
    courtFeePaise: 50_00,
  },
  {
    ageMs: HOUR_MS,
    status: 'on_the_way',
    court: 'TIS_HAZARI',
    service: 'EF_MISC',
    caseNumber: 'RCA DJ/61/2026',
    caseTitle: 'Harpreet Kaur vs. Anand Builders',
  },
  { ageMs: 5 * MINUTE_MS, status: 'posted', court: 'ROHINI', service: 'CC' },
];

async function seedRestrictedAccounts(backend, operator) {
  const createAccount = (createUser, loginName, fullName, verification) =>
    createUser(backend, { email: TEST_LOGINS[loginName].email, fullName, verification });
  await createAccount(createAdvocate, 'pendingAdvocate', 'Farah Siddiqui', 'pending');
  await createAccount(createRunner, 'pendingRunner', 'Deepak Yadav', 'pending');
  await createAccount(createAdvocate, 'rejectedAdvocate', 'Vikram Malhotra', 'rejected');
  await createAccount(createRunner, 'rejectedRunner', 'Sanjay Rawat', 'rejected');
  await signUp(backend, { email: TEST_LOGINS.newAdvocate.email, role: 'advocate' });
  await signUp(backend, { email: TEST_LOGINS.newRunner.email, role: 'runner' });

  const suspendedUsers = [
    await createAccount(createAdvocate, 'suspendedAdvocate', 'Nitin Arora', 'approved'),
    await createAccount(createRunner, 'suspendedRunner', 'Mohan Lal', 'approved'),
  ];
  for (const { id: userId } of suspendedUsers) {
    await backend.call(operator, 'people.suspendUser', { userId, reason: 'ID reported as lost.' });
  }
}

function getFilingDate({ clock }, status) {
  const now = clock.now();
  // Midnight may pass before the acceptance, which a past filing date would refuse.
  const fromDate = toIstDate(now + 2 * STEP_DURATION_MS);
  const isFiled = status === 'submitted' || status === 'done';
  return isFiled ? fromDate : findNextOpenDate({ calendar: null, fromDate, now });
}

async function seedTask(backend, { advocate, runner, status, ...content }) {
  const filingDate = getFilingDate(backend, status);
  const task = await postTask(backend, { advocate, filingDate, ...content });
  for (const stepStatus of STEP_STATUSES.slice(0, STEP_STATUSES.indexOf(status) + 1)) {
    await backend.runJobs();
    backend.clock.advance(STEP_DURATION_MS);
    await advanceTask(backend, { task, status: stepStatus, advocate, runner });
  }
  await backend.runJobs();
}

/** Creates the fees, the test logins and a few days of tasks, all through the real use cases. */
export async function seedData(backend, getCurrentTime = Date.now) {
  const startedAt = getCurrentTime();
  backend.clock.set(startedAt - SAMPLE_TASKS[0].ageMs);
  const operator = await createOperator(backend, { email: TEST_LOGINS.operator.email });
  await seedFees(backend);
  const advocate = await createAdvocate(backend, { email: TEST_LOGINS.advocate.email });
  const runner = await createRunner(backend, {
    email: TEST_LOGINS.runner.email,
    courts: ['TIS_HAZARI', 'ROHINI', 'PATIALA_HOUSE'],
    upiId: 'ravi.kumar@examplebank',
  });
  await createRunner(backend, { email: TEST_LOGINS.rohiniRunner.email, fullName: 'Imran Khan' });

  for (const { ageMs, ...sampleTask } of SAMPLE_TASKS) {
    backend.clock.set(startedAt - ageMs);
    await seedTask(backend, { advocate, runner, ...sampleTask });
  }
  backend.clock.set(getCurrentTime());
  await createTaskInStatus(backend, {
    advocate,
    status: 'cancelled',
    filingDate: getFilingDate(backend, 'cancelled'),
    service: 'PF',
    caseNumber: 'MACT/230/2026',
    caseTitle: 'Pooja Saini vs. Capital Roadways',
  });
  await seedRestrictedAccounts(backend, operator);
  await backend.runJobs();
}
