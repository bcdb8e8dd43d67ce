import { act, render, screen } from '@testing-library/react-native';

import { flushPromises } from '../../testing/flushPromises';
import { resetMemory, setUpTestApp } from '../../testing/setUpTestApp';
import CaseTitleText from './CaseTitleText';

test('a title that was shown once is shown after a restart without the server', async () => {
  const connection = setUpTestApp();
  render(<CaseTitleText taskId="task-1" />);
  await flushPromises();
  act(() => connection.emitData('taskDetails/task-1', { id: 'task-1', caseTitle: 'Rao v. Das' }));
  await flushPromises();
  screen.unmount();
  resetMemory();

  render(<CaseTitleText taskId="task-1" />);
  await flushPromises();

  expect(screen.getByText('Rao v. Das')).toBeOnTheScreen();
});
