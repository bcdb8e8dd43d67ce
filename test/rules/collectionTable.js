// Who may read and write a document of each collection. A row has:
// - `select(records)`: the collection's path, then the filters that find the document.
// - `get`: the callers who can read it.
// - `buildQueries(records)`: the filters of each list that holds it. `list` names the callers who can run
//   at least one, and defaults to `get`.
// - `listAll`: the callers who can list the collection unfiltered. The default is the operator.
// - `update`: the callers who can write `changes`. Nobody can create a copy of it or delete it.
import { ACTIVE_USERS, ROHINI_RUNNERS } from '../access/support/accessFixture.js';

const OPERATOR = ['operator'];
const ADVOCATE_READERS = ['advocate', 'operator'];
const TASK_READERS = ['advocate', 'runner', 'operator'];
const CANCELLED_TASK_READERS = ['advocate', 'formerRunner', 'operator'];
const ADVOCATE_ACCOUNT_READERS = ['advocate', 'suspendedAdvocate', 'operator'];
const RUNNER_ACCOUNT_READERS = ['runner', 'suspendedRunner', 'operator'];

const matchId = (field, { id }) => [field, '==', id];

function createAccountRow(collection, ownerName, permissions) {
  return {
    title: `${collection} of ${ownerName}`,
    select: (records) => [collection, matchId('__name__', records[ownerName])],
    ...permissions,
  };
}

function createOwnedRow(collection, [ownerField, ownerName], permissions) {
  const buildFilter = (records) => matchId(ownerField, records[ownerName]);
  return {
    title: `${collection} of ${ownerName}`,
    select: (records) => [collection, buildFilter(records)],
    buildQueries: (records) => [[buildFilter(records)]],
    ...permissions,
  };
}

function createFeedRow(taskName, permissions) {
  return {
    title: `tasks: ${taskName}`,
    select: (records) => ['tasks', matchId('__name__', records[taskName])],
    buildQueries: ({ [taskName]: { status, court } }) => [
      [
        ['status', '==', status],
        ['court', 'in', [court]],
      ],
    ],
    list: OPERATOR,
    ...permissions,
  };
}

function createDetailsRow(taskName, get) {
  return {
    title: `taskDetails: ${taskName}`,
    select: (records) => ['taskDetails', matchId('__name__', records[taskName])],
    buildQueries: ({ [taskName]: { advocateId, runnerId, status } }) => [
      [['advocateId', '==', advocateId]],
      [
        ['runnerId', '==', runnerId],
        ['status', 'in', [status]],
      ],
    ],
    get,
  };
}

function createTaskChildRow(collection, taskName, readers) {
  return {
    title: `${collection} of ${taskName}`,
    select: (records) => [`tasks/${records[taskName].id}/${collection}`],
    get: readers,
    listAll: readers,
  };
}

function createUnownedRow(collection, readers) {
  return { title: collection, select: () => [collection], get: readers, listAll: readers };
}

export const COLLECTION_ROWS = [
  // The erased account holds no personal data. The app clears its cache when it reads the state.
  createAccountRow('users', 'advocate', { get: [...ADVOCATE_ACCOUNT_READERS, 'erasedAdvocate'] }),
  createAccountRow('users', 'runner', { get: [...RUNNER_ACCOUNT_READERS, 'erasedRunner'] }),
  createAccountRow('users', 'noRole', { get: ['noRole', 'operator'] }),
  createAccountRow('runnerProfiles', 'runner', { get: RUNNER_ACCOUNT_READERS }),
  createAccountRow('preferences', 'advocate', {
    get: ADVOCATE_ACCOUNT_READERS,
    update: ['advocate'],
    changes: { language: 'hi' },
  }),
  createOwnedRow('verifications', ['userId', 'runner'], { get: RUNNER_ACCOUNT_READERS }),
  createOwnedRow('notices', ['userId', 'advocate'], {
    get: ADVOCATE_READERS,
    update: ['advocate'],
    changes: { readAt: 1 },
  }),

  createFeedRow('draft', { get: ADVOCATE_READERS }),
  createFeedRow('postedTask', {
    get: [...ADVOCATE_READERS, ...ROHINI_RUNNERS],
    list: [...OPERATOR, ...ROHINI_RUNNERS],
  }),
  createFeedRow('atCourtTask', { get: TASK_READERS }),
  createFeedRow('doneTask', { get: TASK_READERS }),
  createFeedRow('cancelledTask', { get: CANCELLED_TASK_READERS }),
  createDetailsRow('draft', ADVOCATE_READERS),
  createDetailsRow('postedTask', ADVOCATE_READERS),
  createDetailsRow('blockedTask', TASK_READERS),
  createDetailsRow('doneTask', TASK_READERS),
  createDetailsRow('cancelledTask', ADVOCATE_READERS),
  ...['statusEvents', 'documents'].flatMap((collection) => [
    createTaskChildRow(collection, 'postedTask', ADVOCATE_READERS),
    createTaskChildRow(collection, 'doneTask', TASK_READERS),
    createTaskChildRow(collection, 'cancelledTask', ADVOCATE_READERS),
  ]),
  createTaskChildRow('receipts', 'doneTask', TASK_READERS),
  createTaskChildRow('receipts', 'cancelledTaskWithReceipt', CANCELLED_TASK_READERS),
  // Only doneTask has had a dispute, which opens its thread to the operator.
  createTaskChildRow('messages', 'doneTask', TASK_READERS),
  createTaskChildRow('messages', 'cancelledTask', ['advocate']),
  {
    title: 'disputes of doneTask',
    select: ({ doneTask }) => ['disputes', matchId('taskId', doneTask)],
    buildQueries: ({ advocate, runner }) =>
      [advocate, runner].map(({ id }) => [['partyIds', 'array-contains', id]]),
    get: TASK_READERS,
  },

  ...['feeQuotes', 'payments', 'refunds', 'taxDocuments'].map((collection) =>
    createOwnedRow(collection, ['advocateId', 'advocate'], { get: ADVOCATE_ACCOUNT_READERS }),
  ),
  ...['earnings', 'adjustments', 'payouts', 'courtFeeClaims'].map((collection) =>
    createOwnedRow(collection, ['runnerId', 'runner'], { get: RUNNER_ACCOUNT_READERS }),
  ),

  ...['courtCalendars', 'serviceTypes'].map((name) => createUnownedRow(name, ACTIVE_USERS)),
  { ...createUnownedRow('config', ACTIVE_USERS), listAll: [] },
  ...['ledgerEntries', 'auditLog', 'systemStatus'].map((name) => createUnownedRow(name, OPERATOR)),
  ...[
    'operations',
    'rateLimits',
    'emailAddresses',
    'signInCodes',
    'serialCounters',
    'erasures',
  ].map((name) => createUnownedRow(name, [])),
];
