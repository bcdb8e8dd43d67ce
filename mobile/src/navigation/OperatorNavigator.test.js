import { fireEvent, render, screen } from '@testing-library/react-native';

import { setUpTestApp } from '../testing/setUpTestApp';
import OperatorNavigator from './OperatorNavigator';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('../root/NavigationEffects', () => () => null);
jest.mock('expo-linking', () => ({
  createURL: () => 'dasti://',
  getLinkingURL: () => null,
  clearInitialURL: jest.fn(),
}));

jest.useFakeTimers();

test('an item of the native drawer opens its section', async () => {
  setUpTestApp({ user: { role: 'operator' } });
  render(<OperatorNavigator />);

  fireEvent.press(await screen.findByRole('button', { name: 'Open menu' }));
  // Reanimated reveals the drawer on the UI thread, so the React tree still marks it as hidden.
  fireEvent.press(screen.getByLabelText('Fee Table', { includeHiddenElements: true }));

  expect(await screen.findByRole('heading', { name: 'Fee Table' })).toBeOnTheScreen();
});
