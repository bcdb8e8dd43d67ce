import { render, screen } from '@testing-library/react-native';

import { flushPromises } from '../../testing/flushPromises';
import { setUpTestApp } from '../../testing/setUpTestApp';
import NoActiveTasks from './NoActiveTasks';

async function renderWithEmptyLists(listenerIndexes) {
  const connection = setUpTestApp();
  render(<NoActiveTasks />);
  await flushPromises();
  const listeners = connection.getListeners('taskDetails');
  for (const index of listenerIndexes) {
    await flushPromises(() => listeners[index].onData({ data: [] }));
  }
}

test.each([
  ['drafts', 0],
  ['ended tasks', 1],
])('"No tasks yet" is not shown when only the %s have loaded', async (_listName, listenerIndex) => {
  await renderWithEmptyLists([listenerIndex]);

  expect(screen.queryByText('No tasks yet')).toBeNull();
});

test('"No tasks yet" is shown when both lists are empty', async () => {
  await renderWithEmptyLists([0, 1]);

  expect(screen.getByText('No tasks yet')).toBeOnTheScreen();
});
