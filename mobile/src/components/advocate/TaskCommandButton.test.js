import { render, screen } from '@testing-library/react-native';

import { AppError } from '../../api/AppError';
import { flushPromises } from '../../testing/flushPromises';
import { setUpTestApp, TEST_USER } from '../../testing/setUpTestApp';
import TaskCommandButton from './TaskCommandButton';

const TASK = { id: 'task-1', advocateId: TEST_USER.id, status: 'posted', windowEndsAt: null };

test('Cancel stays enabled when the listener of a loaded quote fails', async () => {
  const connection = setUpTestApp();
  render(<TaskCommandButton task={TASK} action="cancel" />);
  await flushPromises();
  await flushPromises(() => connection.emitData('feeQuotes/task-1', { totalPaise: 389_40 }));

  await flushPromises(() => connection.emitError('feeQuotes/task-1', new AppError('internal')));

  expect(screen.getByRole('button', { name: 'Cancel task' })).toBeEnabled();
});
