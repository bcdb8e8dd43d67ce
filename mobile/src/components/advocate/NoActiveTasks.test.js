import { render, screen } from '@testing-library/react-native';

import { flushPromises } from '../../testing/flushPromises';
import { setUpTestApp } from '../../testing/setUpTestApp';
import NoActiveTasks from './NoActiveTasks';

test('"No tasks yet" appears only after the drafts and the ended tasks have loaded', async () => {
  const connection = setUpTestApp();
  render(<NoActiveTasks />);
  await flushPromises();
  expect(screen.queryByText('No tasks yet')).toBeNull();

  await flushPromises(() => connection.emitData('taskDetails', []));

  expect(screen.getByText('No tasks yet')).toBeOnTheScreen();
});
