import { fireEvent, render, screen } from '@testing-library/react-native';

import { AppError, OFFLINE_ERROR } from '../../api/AppError';
import { flushPromises } from '../../testing/flushPromises';
import { setUpTestApp } from '../../testing/setUpTestApp';
import LoadError from './LoadError';

beforeEach(() => {
  setUpTestApp();
});

test('a server failure offers a retry', async () => {
  const onRetry = jest.fn();
  render(<LoadError error={new AppError('internal')} onRetry={onRetry} />);
  await flushPromises();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(onRetry).toHaveBeenCalledTimes(1);
});

test('missing data offline is not reported as a failure', async () => {
  render(<LoadError error={OFFLINE_ERROR} onRetry={jest.fn()} />);
  await flushPromises();

  expect(screen.getByRole('heading')).toHaveTextContent('Not available offline');
});
