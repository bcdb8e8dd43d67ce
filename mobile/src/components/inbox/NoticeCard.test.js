import { render, screen } from '@testing-library/react-native';

import { flushPromises } from '../../testing/flushPromises';
import { setUpTestApp } from '../../testing/setUpTestApp';
import NoticeCard from './NoticeCard';

test('a notice of a kind that this release does not know asks for an update', async () => {
  setUpTestApp();
  const notice = { kind: 'hearing_listed', params: {}, taskId: null, readAt: null, createdAt: 0 };

  render(<NoticeCard notice={notice} now={0} onPress={jest.fn()} />);
  await flushPromises();

  expect(screen.getByText('Update the app to read this notice.')).toBeOnTheScreen();
});
