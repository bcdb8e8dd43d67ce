import { SIGN_IN_CODE_TTL_MS } from '@dasti/domain/limits';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { AppError } from '../../api/AppError';
import { useServerClockStore } from '../../store/serverClock';
import { restoreCodeRequest, useSignInStore } from '../../store/signIn';
import { flushPromises } from '../../testing/flushPromises';
import { setUpTestApp } from '../../testing/setUpTestApp';
import SignInScreen from './SignInScreen';

jest.mock('expo-linking', () => ({ getLinkingURL: () => null }));

let firebaseClient;

const getCodeTimes = () => ({ resendAt: Date.now(), expiresAt: Date.now() + SIGN_IN_CODE_TTL_MS });
const pressButton = (name) =>
  flushPromises(() => fireEvent.press(screen.getByRole('button', { name })));
const typeText = (label, text) =>
  flushPromises(() => fireEvent.changeText(screen.getByLabelText(label), text));
const countVerifications = () =>
  firebaseClient.callFunction.mock.calls.filter(([name]) => name === 'verifyCode').length;

async function startScreen() {
  useSignInStore.setState({ codeRequest: null });
  await restoreCodeRequest();
  render(<SignInScreen />);
  await flushPromises();
}

async function requestCode() {
  await startScreen();
  await typeText('E-mail address', 'meera@example.com');
  await pressButton('Send code');
}

beforeEach(() => {
  ({ firebaseClient } = setUpTestApp({ user: null }));
  firebaseClient.callFunction.mockImplementation(async () => ({
    ...getCodeTimes(),
    serverTime: Date.now(),
  }));
});

test('returns to the code field when the app was killed while the user read their mail', async () => {
  await requestCode();
  screen.unmount();
  await startScreen();
  expect(screen.getByLabelText('6-digit code')).toBeVisible();
});

test('starts at the address when the saved request has expired', async () => {
  await requestCode();
  screen.unmount();
  useServerClockStore.setState({ offsetMs: SIGN_IN_CODE_TTL_MS });
  await startScreen();
  expect(screen.getByLabelText('E-mail address')).toBeVisible();
});

test('goes on to the code field when a code was already sent', async () => {
  firebaseClient.callFunction.mockRejectedValueOnce(
    new AppError('resend_too_soon', { details: getCodeTimes() }),
  );
  await requestCode();
  expect(screen.getByLabelText('6-digit code')).toBeVisible();
});

test.each([
  ['a space', () => typeText('6-digit code', '012345 ')],
  ['Sign in', () => pressButton('Sign in')],
])('%s after a wrong code spends no second attempt', async (_description, repeatCode) => {
  await requestCode();
  firebaseClient.callFunction.mockRejectedValue(
    new AppError('code_incorrect', { details: { attemptsLeft: 4 } }),
  );
  await typeText('6-digit code', '012345');
  await repeatCode();
  expect(countVerifications()).toBe(1);
});

describe('a backup code is sent for verification', () => {
  const details = { retryAt: Date.now() };
  const expectedCall = [
    'verifyCode',
    expect.objectContaining({ email: 'meera@example.com', code: '01234567890123456789' }),
  ];

  async function submitBackupCode() {
    firebaseClient.callFunction.mockRejectedValue(new AppError('backup_code_incorrect'));
    await pressButton('Use a backup code');
    await typeText('20-digit backup code', '01234-56789-01234-56789');
    await pressButton('Sign in');
  }

  test('when the address is locked', async () => {
    await requestCode();
    firebaseClient.callFunction.mockRejectedValue(new AppError('sign_in_locked', { details }));
    await typeText('6-digit code', '012345');
    await submitBackupCode();
    expect(firebaseClient.callFunction.mock.lastCall).toEqual(expectedCall);
  });

  test('when no code can be requested', async () => {
    firebaseClient.callFunction.mockRejectedValue(new AppError('rate_limited', { details }));
    await requestCode();
    await submitBackupCode();
    expect(firebaseClient.callFunction.mock.lastCall).toEqual(expectedCall);
  });
});

if (Platform.OS === 'android') {
  test('Back returns from the code to the typed address', async () => {
    jest.spyOn(BackHandler, 'addEventListener');
    await requestCode();
    await flushPromises(BackHandler.addEventListener.mock.lastCall[1]);
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('meera@example.com');
  });
}
