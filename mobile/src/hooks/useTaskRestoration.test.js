import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';

import { useServerClockStore } from '../store/serverClock';
import { setUpTestApp } from '../testing/setUpTestApp';
import {
  RESTORATION_TTL_MS,
  useRecordInterruptedTask,
  useRestoreInterruptedTask,
} from './useTaskRestoration';

beforeEach(() => {
  setUpTestApp({ user: { role: 'runner' } });
});

async function changeAppStateOnTask(...appStates) {
  renderHook(() => useRecordInterruptedTask('task-1'));
  for (const appState of appStates) {
    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)),
    );
  }
}

/** Returns the calls to `navigation.navigate` that a new start makes. */
async function restartApp() {
  const navigation = { navigate: jest.fn(), isFocused: () => true };
  const wrapper = ({ children }) => (
    <NavigationContext value={navigation}>{children}</NavigationContext>
  );
  renderHook(useRestoreInterruptedTask, { wrapper });
  await act(async () => {});
  return navigation.navigate.mock.calls;
}

test('only Android returns to the task after the app was destroyed in the background', async () => {
  await changeAppStateOnTask('background');

  expect(await restartApp()).toEqual(
    Platform.select({ android: [['TaskDetail', { taskId: 'task-1' }]], ios: [] }),
  );
});

test('nothing is restored when the app returned to the foreground', async () => {
  await changeAppStateOnTask('background', 'active');

  expect(await restartApp()).toEqual([]);
});

test('nothing is restored after the time limit', async () => {
  await changeAppStateOnTask('background');
  useServerClockStore.setState({ offsetMs: RESTORATION_TTL_MS });

  expect(await restartApp()).toEqual([]);
});
