// Rules are not filters: each query of the app must itself prove the conditions of its rule.
import { COURT_CODES } from '@dasti/domain/courts';
import { MAX_PAGE_SIZE } from '@dasti/domain/limits';
import * as firestore from 'firebase/firestore';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { seedFees } from '../../dev/scenarios/fees.js';
import { createAdvocate, createOperator, createRunner } from '../../dev/scenarios/people.js';
import { createTaskInStatus } from '../../dev/scenarios/tasks.js';
import * as accountApi from '../../mobile/src/api/queries/account.js';
import * as advocateApi from '../../mobile/src/api/queries/advocate.js';
import * as earningsApi from '../../mobile/src/api/queries/earnings.js';
import * as filesApi from '../../mobile/src/api/queries/files.js';
import * as noticesApi from '../../mobile/src/api/queries/notices.js';
import * as operatorApi from '../../mobile/src/api/queries/operator.js';
import * as runnerTasksApi from '../../mobile/src/api/queries/runner.js';
import * as tasksApi from '../../mobile/src/api/queries/tasks.js';
import { createTestBackend } from '../support/createTestBackend.js';
import { createRulesEnvironment, isPermitted } from './rulesEnvironment.js';

const DATE = '2027-01-11';
const MONTH = '2027-01';

let backend;
let rulesEnvironment;
let users;
let taskId;

beforeAll(async () => {
  backend = await createTestBackend();
  rulesEnvironment = await createRulesEnvironment(backend);
  const operator = await createOperator(backend);
  const advocate = await createAdvocate(backend);
  const runner = await createRunner(backend, { courts: COURT_CODES });
  await seedFees(backend);
  taskId = (await createTaskInStatus(backend, { advocate, runner, status: 'accepted' })).id;
  await backend.call(advocate, 'disputes.openDispute', { taskId, text: 'No reply.' });
  users = { advocate, runner, operator };
});
afterAll(() => Promise.all([rulesEnvironment.close(), backend.close()]));

/** Uses the modular API, which alone has count queries. */
function buildPageQuery(db, { path, where = [], orderBy = [] }) {
  return firestore.query(
    firestore.collection(db, path),
    ...where.map((filter) => firestore.where(...filter)),
    ...orderBy.map((order) => firestore.orderBy(...order)),
    firestore.limit(MAX_PAGE_SIZE),
  );
}

const listSharedQueries = (user) => [
  tasksApi.buildTravelEventsQuery(taskId),
  tasksApi.buildMessagesQuery(taskId),
  tasksApi.buildTaskDisputesQuery(taskId, user),
  filesApi.buildDocumentsQuery(taskId),
  noticesApi.buildNoticesQuery(user.id),
  noticesApi.buildUnreadNoticesQuery(user.id),
  noticesApi.buildMatchingUnreadNoticesQuery(user.id, 'kind', 'message_received'),
  noticesApi.buildMatchingUnreadNoticesQuery(user.id, 'taskId', taskId),
];

const listAdvocateQueries = (user) => [
  ...['active', 'completed', 'cancelled', 'drafts'].map((group) =>
    advocateApi.buildTaskGroupQuery(user.id, group),
  ),
  ...['payments', 'refunds', 'taxDocuments'].map((name) =>
    advocateApi.buildBillingMonthQuery(user.id, name, MONTH),
  ),
  advocateApi.buildTasksBySearchTokenQuery(user.id, 'mehta'),
  advocateApi.buildTasksByReferenceQuery(user.id, 'DS-7K3M9Q'),
  advocateApi.buildTaskRefundsQuery(user.id, taskId),
  advocateApi.buildTaskTaxDocumentsQuery(user.id, taskId),
  advocateApi.buildActiveServiceTypesQuery(),
  accountApi.buildOwnMoneyQuery('payments', user),
];

const listRunnerQueries = (user) => [
  runnerTasksApi.buildFeedQuery({ courts: COURT_CODES, fromDate: DATE }),
  runnerTasksApi.buildFeedQuery({ courts: ['ROHINI'], fromDate: DATE, toDate: DATE }),
  runnerTasksApi.buildAssignedTasksQuery(user.id),
  runnerTasksApi.buildCompletedTasksQuery(user.id),
  runnerTasksApi.buildCancellationNoticesQuery(user.id),
  earningsApi.buildMonthEarningsQuery(user.id, MONTH),
  earningsApi.buildMonthAdjustmentsQuery(user.id, MONTH),
  earningsApi.buildRunnerPayoutsQuery(user.id),
  earningsApi.buildTaskAdjustmentsQuery(user.id, taskId),
  earningsApi.buildCourtFeeClaimQuery(user.id, taskId),
  accountApi.buildOwnMoneyQuery('earnings', user),
];

const listOperatorQueries = () => [
  ...Object.values(operatorApi.buildAttentionQueries(DATE)),
  ...Object.values(operatorApi.PEOPLE_QUERIES),
  operatorApi.RESOLVED_DISPUTES_QUERY,
  operatorApi.buildFilteredTasksQuery({ court: 'ROHINI', filingDate: DATE }),
  operatorApi.buildTaskByIdQuery('unknown-id'),
  operatorApi.buildTasksByTokensQuery(['mehta']),
  operatorApi.buildPersonTasksQuery(users.runner),
  operatorApi.buildTaskRecordsQuery('adjustments', taskId),
  operatorApi.buildPayoutsQuery('started'),
  operatorApi.buildTaxDocumentsQuery(MONTH),
  operatorApi.buildAuditLogQuery({ taskId }),
];

test.each([
  ['advocate', listAdvocateQueries],
  ['runner', listRunnerQueries],
  ['operator', listOperatorQueries],
])("the %s can list and count each of their screens' queries", async (role, listRoleQueries) => {
  const user = users[role];
  const db = rulesEnvironment.connect(user);
  for (const descriptor of [...listSharedQueries(user), ...listRoleQueries(user)]) {
    const pageQuery = buildPageQuery(db, descriptor);
    const requests = Promise.all([
      firestore.getDocs(pageQuery),
      firestore.getCountFromServer(pageQuery),
    ]);
    expect.soft(await isPermitted(requests), JSON.stringify(descriptor)).toBe(true);
  }
});

test.each([
  ['advocate', 'taskDetails'],
  ['advocate', 'feeQuotes'],
  ['advocate', 'courtCalendars'],
  ['runner', 'earnings'],
  ['operator', 'tasks'],
  ['operator', 'taskDetails'],
  ['operator', 'verifications'],
  ['operator', 'runnerProfiles'],
])('the %s can find that a document of %s does not exist', async (role, collectionName) => {
  const snapshot = await rulesEnvironment
    .connect(users[role])
    .doc(`${collectionName}/missing`)
    .get();
  expect(snapshot.exists).toBe(false);
});

test.each([
  ['the feed without a status', { path: 'tasks', where: [['court', '==', 'ROHINI']] }],
  ['the feed without a court', { path: 'tasks', where: [['status', '==', 'posted']] }],
  ['a search of case words', operatorApi.buildTasksByTokensQuery(['mehta'])],
])('a runner cannot count %s', async (_description, descriptor) => {
  const db = rulesEnvironment.connect(users.runner);
  expect(await isPermitted(firestore.getCountFromServer(buildPageQuery(db, descriptor)))).toBe(
    false,
  );
});
