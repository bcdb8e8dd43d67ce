import { render, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { showLocalNotification, watchNotificationTaps } from '../device/systemNotifications';
import { useSessionStore } from '../store/session';
import { flushPromises } from '../testing/flushPromises';
import { setUpTestApp } from '../testing/setUpTestApp';
import AccountNavigator from './AccountNavigator';

jest.mock('expo-linking', () => ({
  createURL: () => 'dasti://',
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
}));
jest.mock('../device/systemNotifications', () => ({
  showLocalNotification: jest.fn(async () => {}),
  watchNotificationTaps: jest.fn(() => () => {}),
  dismissLocalNotifications: jest.fn(),
}));

async function renderNavigator({ user, url = null }) {
  const connection = setUpTestApp({ user });
  getLinkingURL.mockReturnValue(url);
  render(<AccountNavigator user={useSessionStore.getState().user} />);
  await flushPromises();
  return connection;
}

const NEW_ADVOCATE = { verificationState: null, verificationId: null };

beforeAll(() => jest.useFakeTimers());

test('a new advocate starts at the verification form', async () => {
  await renderNavigator({ user: NEW_ADVOCATE });
  expect(screen.getByRole('button', { name: 'Send for review' })).toBeOnTheScreen();
});

test('a link takes precedence over the verification form', async () => {
  await renderNavigator({ user: NEW_ADVOCATE, url: 'dasti://delete-account' });
  expect(screen.getByRole('button', { name: 'Request deletion' })).toBeOnTheScreen();
});

test('the alert of a notice without a task leads to the inbox', async () => {
  const connection = await renderNavigator({});
  const notice = {
    id: 'notice-1',
    kind: 'account_restored',
    taskId: null,
    params: {},
    createdAt: 1,
  };
  await flushPromises(() => connection.emitData('notices', []));
  await flushPromises(() => connection.emitData('notices', [notice]));

  const [handleTap] = watchNotificationTaps.mock.lastCall;
  await flushPromises(() => handleTap(showLocalNotification.mock.lastCall[0].data));
  expect(screen.getByRole('tab', { name: /^Inbox/ })).toBeSelected();
});
