import { addDaysToDate, toIstDate } from '@dasti/domain/istDates';
import { CANCELLATION_WINDOW_MS } from '@dasti/domain/limits';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { AppError } from '../../api/AppError';
import { setUpTestApp, TEST_USER } from '../../testing/setUpTestApp';
import RunnerTaskScreen from './RunnerTaskScreen';

const POSTED_TASK = {
  id: 'task-1',
  reference: 'DS-7K3M9Q',
  court: 'ROHINI',
  service: 'CC',
  filingDate: addDaysToDate(toIstDate(Date.now()), 1),
  status: 'posted',
  version: 2,
  payoutPaise: 200_00,
  courtFeePaise: 0,
  windowEndsAt: null,
};

const ASSIGNED_TASK = {
  ...POSTED_TASK,
  status: 'at_court',
  runnerId: TEST_USER.id,
  advocateName: 'Anita Sharma',
  caseTitle: 'Mehta vs. Kapoor',
  acceptedAt: Date.now() - CANCELLATION_WINDOW_MS,
  windowEndsAt: Date.now(),
};

async function renderTaskScreen() {
  const connection = setUpTestApp({
    user: { role: 'runner' },
    runnerProfile: { approved: true, courts: ['ROHINI'] },
  });
  render(
    <NavigationContainer>
      <RunnerTaskScreen route={{ params: { taskId: POSTED_TASK.id } }} />
    </NavigationContainer>,
  );
  await act(async () => {});
  return connection;
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

test('Accept names the payout and the court fee before it sends a request', async () => {
  const connection = await renderTaskScreen();
  const task = { ...POSTED_TASK, courtFeePaise: 1250_00 };
  await act(async () => connection.emitData('tasks/task-1', task));

  await pressButton('Accept');

  expect(await screen.findByLabelText('Accept this task?')).toHaveTextContent(/₹200.*₹1,250/);
  expect(connection.firebaseClient.callFunction).not.toHaveBeenCalled();
});

test('declining a travel step sends no request', async () => {
  const connection = await renderTaskScreen();
  await act(async () =>
    connection.emitData('taskDetails', [{ ...ASSIGNED_TASK, status: 'accepted' }]),
  );

  await pressButton('I am on the way');
  await pressButton('Not yet');

  expect(connection.firebaseClient.callFunction).not.toHaveBeenCalled();
});

test.each([
  ['The stamp is cut off.', /^Reason: The stamp is cut off\./],
  [undefined, /^Dasti found it to be wrong\./],
])(
  'a voided receipt with receiptVoidReason %p shows %p',
  async (receiptVoidReason, expectedText) => {
    const connection = await renderTaskScreen();
    const task = { ...ASSIGNED_TASK, status: 'submitted', receiptId: null, receiptVoidReason };

    await act(async () => connection.emitData('taskDetails', [task]));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('losing read access to an open task shows "Already taken"', async () => {
  const connection = await renderTaskScreen();
  await act(async () => connection.emitData('tasks/task-1', POSTED_TASK));

  await act(async () => connection.emitError('tasks/task-1', new AppError('forbidden')));

  expect(screen.getByText('Already taken')).toBeOnTheScreen();
});

test('a tap between the reply and the next snapshot sends no second request', async () => {
  const connection = await renderTaskScreen();
  await act(async () => connection.emitData('tasks/task-1', POSTED_TASK));
  await pressButton('Accept');

  await pressButton('Yes, accept');
  await pressButton('Yes, accept');

  expect(connection.firebaseClient.callFunction).toHaveBeenCalledTimes(1);
});

test('an assigned task is shown from its list row before its own documents have loaded', async () => {
  const connection = await renderTaskScreen();

  await act(async () => connection.emitData('taskDetails', [ASSIGNED_TASK]));

  expect(screen.getByText('Mehta vs. Kapoor')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

test('a task that leaves the assigned list stays on screen while its feed fields load', async () => {
  const connection = await renderTaskScreen();
  await act(async () => connection.emitData('taskDetails', [ASSIGNED_TASK]));

  await act(async () => connection.emitData('taskDetails', []));

  expect(screen.getByText('Mehta vs. Kapoor')).toBeOnTheScreen();
});

test('a cancellation hides the details of a task that was in the assigned list', async () => {
  const connection = await renderTaskScreen();
  await act(async () => connection.emitData('taskDetails', [ASSIGNED_TASK]));
  await act(async () => connection.emitData('taskDetails', []));

  await act(async () =>
    connection.emitData('tasks/task-1', { ...POSTED_TASK, status: 'cancelled' }),
  );

  expect(screen.queryByText('Mehta vs. Kapoor')).not.toBeOnTheScreen();
});
