import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppError } from '../api/AppError';
import { deleteAccountFiles } from '../device/accountFiles';
import { changeLanguage } from '../i18n/language';
import { accountStorage } from '../store/accountStorage';
import { useNetworkStore } from '../store/network';
import { readCacheEntry, writeCacheEntry } from '../store/offlineCache';
import { useSessionStore } from '../store/session';
import { signOut } from '../store/signOut';
import { mockAppState } from '../testing/appState';
import { flushPromises } from '../testing/flushPromises';
import { readStoredText } from '../testing/readStoredText';
import { TEST_USER, setUpTestApp } from '../testing/setUpTestApp';
import SignedInRoot from './SignedInRoot';

jest.mock('../device/accountFiles', () => ({ deleteAccountFiles: jest.fn() }));
jest.mock('./AccountNavigator', () => {
  const { Text } = require('react-native');
  return function AccountNavigator({ user }) {
    return <Text>{`${user.state} ${user.role}`}</Text>;
  };
});

const USER_PATH = `users/${TEST_USER.id}`;
const TASK = { id: 'task-1', caseTitle: 'Mehta vs. Kapoor' };
const OTHER_TASK = { id: 'task-2', caseTitle: 'State vs. Singh' };

let connection;
let setAppState;

function TestRoot() {
  return useSessionStore((session) => session.userId) && <SignedInRoot />;
}

async function renderRoot({ user, assignedTaskIds = null } = {}) {
  connection = setUpTestApp({ user });
  setAppState = mockAppState();
  await writeCacheEntry('taskDetails/task-1', { data: TASK });
  await writeCacheEntry('myTasks', { data: [TASK, OTHER_TASK] });
  await accountStorage.setItem('messageDraft/task-1', 'Mehta ji, the counter is closed');
  await accountStorage.setItem('assignedTaskIds', assignedTaskIds);
  render(<TestRoot />);
  await flushPromises();
}

const emitData = (path, data) => flushPromises(() => connection.emitData(path, data));
const emitUser = (changes) => emitData(USER_PATH, { ...TEST_USER, ...changes });

describe('session', () => {
  test('opens from the saved account before Firebase answers', async () => {
    await renderRoot();
    expect(screen.getByText('active advocate')).toBeVisible();
  });

  test('survives a failure of the account listener', async () => {
    await renderRoot();
    await flushPromises(() => connection.emitError(USER_PATH, new AppError('unreachable')));
    expect(screen.getByText('active advocate')).toBeVisible();
  });

  test('ends when Firebase Auth has no credentials', async () => {
    await renderRoot();
    await flushPromises(() => connection.firebaseClient.watchUserId.mock.lastCall[0](null));
    expect(useSessionStore.getState().userId).toBeNull();
  });

  test('takes a new role only once the ID token carries it', async () => {
    await renderRoot({ user: { role: null } });
    connection.firebaseClient.getRoleClaim.mockResolvedValue(null);
    await emitUser({ role: 'advocate' });
    expect(screen.getByText('active null')).toBeVisible();

    connection.firebaseClient.getRoleClaim.mockImplementation(async ({ forceRefresh }) =>
      forceRefresh ? 'advocate' : null,
    );
    expect(await screen.findByText('active advocate')).toBeVisible();
  });

  test('sends a change of language to the server', async () => {
    await renderRoot();
    await flushPromises(() => changeLanguage('hi'));
    expect(connection.firestoreClient.mergeDocument).toHaveBeenLastCalledWith(
      'preferences/user-1',
      {
        language: 'hi',
      },
    );
  });
});

describe('recovery', () => {
  test.each([
    ['the app returns to the foreground', () => setAppState('active')],
    [
      'the network returns',
      () => [false, true].forEach((isOnline) => useNetworkStore.setState({ isOnline })),
    ],
  ])('a failed listener restarts when %s', async (_description, resume) => {
    await renderRoot();
    const [failedListener] = connection.getListeners(USER_PATH);
    await flushPromises(() => failedListener.onError(new AppError('server_busy')));
    await flushPromises(resume);
    expect(connection.getListeners(USER_PATH)).toHaveLength(1);
    expect(connection.getListeners(USER_PATH)[0]).not.toBe(failedListener);
  });
});

describe('wiping', () => {
  test('sign-out deletes the credentials, the saved data and the saved files', async () => {
    await renderRoot();
    await emitUser({});
    await flushPromises(signOut);
    expect(connection.firebaseClient.signOut).toHaveBeenCalled();
    expect(await readStoredText()).toBe('');
    expect(deleteAccountFiles).toHaveBeenCalledWith('');
  });

  test.each(['suspended', 'erased'])('a %s account keeps no task data', async (state) => {
    await renderRoot();
    await emitUser({ state });
    expect(await readStoredText()).not.toMatch(/Mehta|Singh/);
    expect(deleteAccountFiles).toHaveBeenCalledWith('');
  });

  test('an erased person is told so, and returns to sign-in', async () => {
    await renderRoot();
    await emitUser({ state: 'erased' });
    expect(screen.getByText('Your account is deleted')).toBeVisible();
    await flushPromises(() =>
      fireEvent.press(screen.getByRole('button', { name: 'Back to sign-in' })),
    );
    expect(useSessionStore.getState().userId).toBeNull();
  });

  test("a runner's task that was cancelled while the app was closed is deleted", async () => {
    await renderRoot({ user: { role: 'runner' }, assignedTaskIds: ['task-1', 'task-2'] });
    await emitData('taskDetails', [OTHER_TASK]);
    await emitData('tasks/task-1', { id: 'task-1', status: 'cancelled' });
    expect(await readStoredText()).not.toContain('Mehta');
    expect(await readCacheEntry('myTasks')).toEqual({ data: [OTHER_TASK] });
    expect(deleteAccountFiles).toHaveBeenCalledWith('task-1');
  });

  test("a runner's completed task is kept", async () => {
    await renderRoot({ user: { role: 'runner' }, assignedTaskIds: ['task-1'] });
    await emitData('taskDetails', []);
    await emitData('tasks/task-1', { id: 'task-1', status: 'done' });
    expect(await readCacheEntry('taskDetails/task-1')).toEqual({ data: TASK });
    expect(await accountStorage.getItem('assignedTaskIds')).toEqual([]);
  });
});
