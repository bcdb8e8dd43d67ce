// Opens every route of the real App by link, with native components and real stored documents.
import { render, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import App from '../../App';
import { i18n } from '../i18n/i18n';
import { ADVOCATE_DETAIL_ROUTES, ADVOCATE_TABS } from '../navigation/advocateRoutes';
import { OPERATOR_DETAIL_ROUTES, OPERATOR_SECTIONS } from '../navigation/operatorRoutes';
import { RUNNER_DETAIL_ROUTES, RUNNER_TABS } from '../navigation/runnerRoutes';
import { ROLE_CHOICE_ROUTES, SUSPENDED_ROUTES } from '../screens/account/accountRoutes';
import { updateSession } from '../store/session';
import {
  createDataSetConnection,
  queryRecords,
  readRecord,
} from '../testing/createDataSetConnection';
import { flushPromises } from '../testing/flushPromises';
import { setUpTestApp } from '../testing/setUpTestApp';

jest.mock('expo-linking', () => ({
  createURL: () => 'dasti://',
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  dismissAllNotificationsAsync: async () => {},
}));

jest.useFakeTimers({ now: Date.parse('2027-01-11T09:05:00+05:30') });

const logError = jest.spyOn(console, 'error');

const FRAME_MS = 16;
const MONTH = '2027-01';
const { advocateId, runnerId } = readRecord('taskDetails/disputed');
const ADVOCATE = readRecord(`users/${advocateId}`);
const RUNNER = readRecord(`users/${runnerId}`);
const [OPERATOR] = queryRecords({ path: 'users', where: [['role', '==', 'operator']] });
const [LEDGER_ENTRY] = queryRecords({ path: 'ledgerEntries' });

const COMMAND_RESULTS = {
  'books.getMonth': {
    totals: LEDGER_ENTRY,
    balances: { heldPaise: 389_40, owedPaise: 200_00, pendingRefundPaise: 0 },
    days: [LEDGER_ENTRY],
  },
  'earnings.getSummary': {
    month: MONTH,
    earnedPaise: 200_00,
    pendingPaise: 200_00,
    paidPaise: 0,
    months: [{ month: MONTH, earnedPaise: 200_00 }],
  },
  'paperwork.getAdvocateMonth': { paidPaise: 389_40, refundedPaise: 0, netPaise: 389_40 },
  'payouts.listOwed': { runners: [], nextCursor: null },
  'people.findDuplicates': { duplicates: [] },
};

async function startApp(user, linkPath) {
  setUpTestApp({ user: null });
  await updateSession({
    userId: user.id,
    user,
    runnerProfile: readRecord(`runnerProfiles/${user.id}`),
  });
  const connection = createDataSetConnection({ [`users/${user.id}`]: user });
  connection.firebaseClient.callFunction.mockImplementation(async (_name, { command }) => ({
    ...COMMAND_RESULTS[command],
    serverTime: Date.now(),
  }));
  getLinkingURL.mockReturnValue(`dasti://${linkPath}`);

  render(
    <App
      connection={connection}
      PaymentSheet={null}
      settings={{ supportEmail: 'help@example.com' }}
    />,
  );
  await flushPromises();
  await flushPromises(() => jest.advanceTimersByTimeAsync(FRAME_MS));
}

function fillPathParams(routePath) {
  return routePath
    .replace('drafts/:taskId', 'drafts/draft')
    .replace(':taskId', 'disputed')
    .replace(':userId', RUNNER.id)
    .replace(':verificationId', RUNNER.verificationId);
}

/** A browser tolerates a string outside a Text. A phone reports an error and does not show it. */
function findStringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : node.children.flatMap(findStringsOutsideText);
}

function expectLoadedScreen() {
  expect(findStringsOutsideText(screen.UNSAFE_root)).toEqual([]);
  expect(screen.queryByText(i18n.t('ui:crash.title'))).toBeNull();
  expect(screen.queryByText(i18n.t('ui:loadFailed'))).toBeNull();
  expect(screen.queryByLabelText(i18n.t('ui:loading'))).toBeNull();
  expect(logError).not.toHaveBeenCalled();
}

describe.each([
  ['an advocate', ADVOCATE, [...ADVOCATE_TABS, ...ADVOCATE_DETAIL_ROUTES]],
  ['a runner', RUNNER, [...RUNNER_TABS, ...RUNNER_DETAIL_ROUTES]],
  ['an operator', OPERATOR, [...OPERATOR_SECTIONS, ...OPERATOR_DETAIL_ROUTES]],
  ['a user without a role', { ...ADVOCATE, role: null }, ROLE_CHOICE_ROUTES],
  ['a suspended runner', { ...RUNNER, state: 'suspended' }, SUSPENDED_ROUTES],
])('%s', (_description, user, routes) => {
  test.each(routes)('opens $name', async ({ path, titleKey }) => {
    await startApp(user, fillPathParams(path));

    expect(
      screen.getAllByRole('heading', { name: new RegExp(`^${i18n.t(titleKey)}`) })[0],
    ).toBeOnTheScreen();
    expectLoadedScreen();
  });
});

test.each([
  ['advocate', 'accepted', ADVOCATE],
  ['advocate', 'refund-pending', ADVOCATE],
  ['runner', 'posted', RUNNER],
  ['runner', 'blocked', RUNNER],
  ['runner', 'at-court', RUNNER],
  ['runner', 'fee-claimed', RUNNER],
  ['runner', 'refund-pending', RUNNER],
  ['operator', 'fee-claimed', OPERATOR],
])('the %s opens the task "%s"', async (_role, taskId, user) => {
  await startApp(user, `tasks/${taskId}`);

  expect(screen.getAllByText(readRecord(`tasks/${taskId}`).reference)[0]).toBeOnTheScreen();
  expectLoadedScreen();
});
