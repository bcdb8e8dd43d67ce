import { act, renderHook } from '@testing-library/react-native';
import { AppError } from '../../api/AppError';
import { useNetworkStore } from '../../store/network';
import { setUpTestApp } from '../../testing/setUpTestApp';
import { useCommand } from './useCommand';

const INPUT = { taskId: 'task-1', text: 'At the counter' };

let callFunction;
let command;

const runCommand = (input = INPUT) => act(() => command.current.run(input));
const countRequestIds = () =>
  new Set(callFunction.mock.calls.map(([, data]) => data.requestId)).size;

beforeEach(() => {
  ({ callFunction } = setUpTestApp().firebaseClient);
  command = renderHook(() => useCommand('tasks.sendMessage')).result;
});

test("calls the callable of the command's area", async () => {
  await runCommand();
  expect(callFunction).toHaveBeenCalledWith('task', {
    ...INPUT,
    command: 'tasks.sendMessage',
    requestId: expect.any(String),
  });
});

test('ignores a second tap', async () => {
  await act(() => Promise.all([command.current.run(INPUT), command.current.run(INPUT)]));
  expect(callFunction).toHaveBeenCalledTimes(1);
});

test('a retry after a lost reply repeats the request ID', async () => {
  callFunction.mockRejectedValueOnce(new AppError('unreachable'));
  await runCommand();
  await runCommand();
  expect(callFunction).toHaveBeenCalledTimes(2);
  expect(countRequestIds()).toBe(1);
});

test('a different input after a lost reply is a new request', async () => {
  callFunction.mockRejectedValueOnce(new AppError('unreachable'));
  await runCommand();
  await runCommand({ ...INPUT, text: 'Filed' });
  expect(countRequestIds()).toBe(2);
});

test('the same input after a success is a new request', async () => {
  await runCommand();
  await runCommand();
  expect(countRequestIds()).toBe(2);
});

test("the error text gives the cause of the server's refusal", async () => {
  const details = { field: 'text', cause: 'too_long', maxLength: 1000 };
  callFunction.mockRejectedValueOnce(new AppError('invalid_input', { details }));
  await runCommand();
  expect(command.current.errorText).toContain('1000 characters or fewer');
});

test('is disabled offline, with the reason', () => {
  act(() => useNetworkStore.setState({ isOnline: false }));
  expect(command.current.disabledReason).toBe('You are offline. This needs a connection.');
});
