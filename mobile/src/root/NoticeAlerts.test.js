import { render } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { flushPromises } from '../testing/flushPromises';
import { setUpTestApp } from '../testing/setUpTestApp';
import NoticeAlerts from './NoticeAlerts';

const mockNavigation = { navigate: jest.fn(), getCurrentRoute: jest.fn() };
const mockLinkTo = jest.fn();

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useNavigation: () => mockNavigation,
  useLinkTo: () => mockLinkTo,
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(async ({ identifier }) => identifier),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  dismissAllNotificationsAsync: jest.fn(async () => {}),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true, expires: 'never' };
const NOT_YET_ASKED = { status: 'denied', granted: false, canAskAgain: true, expires: 'never' };
const NOTICE = {
  id: 'notice-1',
  kind: 'task_at_court',
  taskId: 'task-1',
  params: { reference: 'DS-7K3M9Q' },
  createdAt: 1,
};

let connection;

const emitNotices = (notices) => flushPromises(() => connection.emitData('notices', notices));

function createTapResponse(data) {
  return {
    actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
    notification: { date: 1, request: { identifier: data.id, content: { data }, trigger: null } },
  };
}

function tapAlert(data) {
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  return flushPromises(() => listener(createTapResponse(data)));
}

async function renderAlerts(initialNotices = []) {
  const view = render(<NoticeAlerts />);
  await flushPromises();
  await emitNotices(initialNotices);
  return view;
}

beforeEach(() => {
  connection = setUpTestApp();
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
});

test('a new notice raises one alert with its text', async () => {
  await renderAlerts();
  await emitNotices([NOTICE]);
  await emitNotices([NOTICE]);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].content).toMatchObject({
    title: 'Runner at court',
    body: expect.stringContaining('DS-7K3M9Q'),
  });
});

test('only Android creates a channel', async () => {
  await renderAlerts();
  await emitNotices([NOTICE]);
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});

test('notices from before the start raise no alert', async () => {
  await renderAlerts([NOTICE]);
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('an older notice that enters the page raises no alert', async () => {
  await renderAlerts([{ ...NOTICE, id: 'notice-2', createdAt: 2 }]);
  await emitNotices([NOTICE]);
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a message in the open thread raises no alert', async () => {
  await renderAlerts();
  mockNavigation.getCurrentRoute.mockReturnValueOnce({
    name: 'Messages',
    params: { taskId: 'task-1' },
  });
  await emitNotices([{ ...NOTICE, kind: 'message_received' }]);
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test.each([
  ['granted', GRANTED, 1],
  ['refused', { ...NOT_YET_ASKED, canAskAgain: false }, 0],
])('asks for permission first, which is %s', async (_description, answer, alertCount) => {
  Notifications.getPermissionsAsync.mockResolvedValue(NOT_YET_ASKED);
  Notifications.requestPermissionsAsync.mockResolvedValue(answer);
  await renderAlerts();
  await emitNotices([NOTICE]);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(alertCount);
});

test('tapping an alert opens its task', async () => {
  await renderAlerts();
  await emitNotices([NOTICE]);
  await tapAlert(Notifications.scheduleNotificationAsync.mock.lastCall[0].content.data);
  expect(mockNavigation.navigate).toHaveBeenCalledWith('TaskDetail', { taskId: 'task-1' });
});

test('tapping an alert without a task opens the inbox', async () => {
  await renderAlerts();
  await tapAlert({ id: 'notice-2', kind: 'payout_paid', taskId: null });
  expect(mockLinkTo).toHaveBeenCalledWith('/inbox');
});

test('the alert that launched the app opens its task', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(createTapResponse(NOTICE));
  await renderAlerts();
  expect(mockNavigation.navigate).toHaveBeenCalledWith('TaskDetail', { taskId: 'task-1' });
});

test("the account's alerts are dismissed when its session ends", async () => {
  const { unmount } = await renderAlerts();
  unmount();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});
