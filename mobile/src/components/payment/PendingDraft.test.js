import { render, screen } from '@testing-library/react-native';

import { AppError } from '../../api/AppError';
import { flushPromises } from '../../testing/flushPromises';
import { setUpTestApp } from '../../testing/setUpTestApp';
import PendingDraft from './PendingDraft';

test('a failed listener shows its cause instead of a skeleton', async () => {
  const connection = setUpTestApp();
  render(<PendingDraft taskId="task-1" />);
  await flushPromises();

  await flushPromises(() =>
    connection.emitError('taskDetails/task-1', new AppError('unreachable')),
  );

  expect(screen.getByText(/Could not reach Dasti/)).toBeOnTheScreen();
});
