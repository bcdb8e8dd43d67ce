import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, View } from 'react-native';

import { setUpTestApp } from '../../testing/setUpTestApp';
import Sheet from './Sheet';

const pressAndroidBack = () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
const advanceFrame = () => act(() => jest.advanceTimersByTimeAsync(20));

beforeEach(() => {
  jest.useFakeTimers();
  setUpTestApp();
});

afterEach(() => jest.useRealTimers());

test('a sheet is presented a frame after the sibling that it replaces is dismissed', async () => {
  render(<Sheet key="first" title="First" onClose={jest.fn()} />, { wrapper: View });
  await advanceFrame();

  screen.rerender(<Sheet key="second" title="Second" onClose={jest.fn()} />);

  expect(screen.queryByRole('heading')).toBeNull();
  await advanceFrame();
  expect(screen.getByRole('heading')).toHaveTextContent('Second');
});

test('Back closes a sheet without unsaved input', async () => {
  const onClose = jest.fn();
  render(<Sheet title="Reason" onClose={onClose} />);
  await advanceFrame();

  pressAndroidBack();

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('Back asks before it discards unsaved input', async () => {
  const onClose = jest.fn();
  render(<Sheet title="Reason" hasUnsavedInput onClose={onClose} />);
  await advanceFrame();

  pressAndroidBack();
  await advanceFrame();

  expect(onClose).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
  expect(onClose).toHaveBeenCalledTimes(1);
});
