import { fireEvent, render, screen } from '@testing-library/react-native';

import { setUpTestApp } from '../testing/setUpTestApp';
import OperatorNavigator from './OperatorNavigator';

jest.mock('../root/NavigationEffects', () => () => null);
jest.mock('expo-linking', () => ({
  createURL: () => 'dasti://',
  getLinkingURL: () => null,
  clearInitialURL: jest.fn(),
}));

jest.useFakeTimers();

test('an item of the drawer opens its section', async () => {
  setUpTestApp({ user: { role: 'operator' } });
  render(<OperatorNavigator />);

  fireEvent.press(await screen.findByRole('button', { name: 'Open menu' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Fee Table' }));

  expect(await screen.findByRole('heading', { name: 'Fee Table' })).toBeOnTheScreen();
});
