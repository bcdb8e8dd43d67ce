import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, View } from 'react-native';

import { setUpTestApp } from '../../testing/setUpTestApp';
import Screen from './Screen';

const WINDOW_LAYOUT = { x: 0, y: 0, width: 360, height: 640 };
const KEYBOARD_EVENT = { endCoordinates: { screenX: 0, screenY: 380, width: 360, height: 260 } };

test('a screen ends above the open keyboard', async () => {
  setUpTestApp();
  render(<Screen />);
  const frame = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType(View);
  fireEvent(frame, 'layout', { persist() {}, nativeEvent: { layout: WINDOW_LAYOUT } });

  await act(async () => {
    DeviceEventEmitter.emit('keyboardWillShow', KEYBOARD_EVENT);
    DeviceEventEmitter.emit('keyboardDidShow', KEYBOARD_EVENT);
  });

  expect(screen.root).toHaveStyle({ paddingBottom: 260 });
});
