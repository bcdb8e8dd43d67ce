import { fireEvent, render, screen } from '@testing-library/react-native';
import { SecurityLevel, authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { useState } from 'react';
import { TextInput } from 'react-native';
import { accountStorage } from '../../store/accountStorage';
import { LOCK_DELAY_MS, PAUSED_LOCK_DELAY_MS, runWithAppLockPaused } from '../../store/appLock';
import { mockAppState } from '../../testing/appState';
import { flushPromises } from '../../testing/flushPromises';
import { setUpTestApp } from '../../testing/setUpTestApp';
import Sheet from '../ui/Sheet';
import AppLockGate from './AppLockGate';
import AppLockSwitch from './AppLockSwitch';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const CANCELLED_RESULT = { success: false, error: 'user_cancel' };

let setAppState;

function TestForm() {
  const [text, setText] = useState('');
  return <TextInput aria-label="Case title" value={text} onChangeText={setText} />;
}

async function renderGate({ isEnabled }) {
  await accountStorage.setItem('isAppLockEnabled', isEnabled);
  render(
    <AppLockGate>
      <TestForm />
      <AppLockSwitch />
    </AppLockGate>,
  );
  await flushPromises();
}

async function renderUnlockedGate() {
  authenticateAsync.mockResolvedValueOnce({ success: true });
  await renderGate({ isEnabled: true });
}

async function leaveApp(durationMs) {
  await setAppState('background');
  Date.now.mockReturnValue(Date.now() + durationMs);
  await setAppState('active');
  await flushPromises();
}

const pressControl = (role, name) =>
  flushPromises(() => fireEvent.press(screen.getByRole(role, { name })));
const isLocked = () => screen.queryByText('Dasti is locked') !== null;

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.UTC(2027, 0, 11));
  setUpTestApp();
  setAppState = mockAppState();
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
  authenticateAsync.mockResolvedValue(CANCELLED_RESULT);
});

test('never locks while the lock is off', async () => {
  await renderGate({ isEnabled: false });
  await leaveApp(LOCK_DELAY_MS);
  expect(isLocked()).toBe(false);
});

test('starts locked and hides the content when the prompt is cancelled', async () => {
  await renderGate({ isEnabled: true });
  expect(isLocked()).toBe(true);
  expect(screen.queryByLabelText('Case title')).toBeNull();
});

test.each([
  ['a short absence', LOCK_DELAY_MS - 1, false],
  ['a long absence', LOCK_DELAY_MS, true],
  ['the clock being set back', -1000, true],
])('after %s', async (_description, durationMs, expectedIsLocked) => {
  await renderUnlockedGate();
  await leaveApp(durationMs);
  expect(isLocked()).toBe(expectedIsLocked);
});

test('does not lock on returning from the camera or a picker', async () => {
  await renderUnlockedGate();
  await runWithAppLockPaused(() => leaveApp(5 * LOCK_DELAY_MS));
  expect(isLocked()).toBe(false);
});

test('locks when a picker was left open for a long time', async () => {
  await renderUnlockedGate();
  await runWithAppLockPaused(() => leaveApp(PAUSED_LOCK_DELAY_MS));
  expect(isLocked()).toBe(true);
});

test('a form keeps its input through a lock', async () => {
  await renderUnlockedGate();
  fireEvent.changeText(screen.getByLabelText('Case title'), 'Mehta vs. Kapoor');
  await leaveApp(LOCK_DELAY_MS);
  authenticateAsync.mockResolvedValue({ success: true });
  await pressControl('button', 'Unlock');
  expect(screen.getByLabelText('Case title')).toHaveDisplayValue('Mehta vs. Kapoor');
});

test('opens when the device no longer has a screen lock', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);
  await renderGate({ isEnabled: true });
  expect(isLocked()).toBe(false);
});

test.each([
  [{ success: true }, true],
  [CANCELLED_RESULT, false],
])('turning the lock on with the prompt result %j stores %s', async (result, isEnabled) => {
  await renderGate({ isEnabled: false });
  authenticateAsync.mockResolvedValue(result);
  await pressControl('switch', 'App lock');
  expect(await accountStorage.getItem('isAppLockEnabled')).toBe(isEnabled);
});

test('turning the lock on asks for a screen lock when the device has none', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);
  await renderGate({ isEnabled: false });
  await pressControl('switch', 'App lock');
  expect(screen.getByText("Set a screen lock in your phone's settings first.")).toBeVisible();
});

test('a sheet that opens while the app is locked is presented only after unlocking', async () => {
  await accountStorage.setItem('isAppLockEnabled', true);
  render(
    <AppLockGate>
      <Sheet title="Mehta vs. Kapoor" onClose={jest.fn()} />
    </AppLockGate>,
  );
  await flushPromises();
  await flushPromises(() => new Promise(requestAnimationFrame));
  expect(screen.queryByText('Mehta vs. Kapoor', { includeHiddenElements: true })).toBeNull();

  authenticateAsync.mockResolvedValueOnce({ success: true });
  await pressControl('button', 'Unlock');

  expect(await screen.findByText('Mehta vs. Kapoor')).toBeOnTheScreen();
});
