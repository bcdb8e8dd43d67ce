import { render, screen } from '@testing-library/react-native';

import { setUpTestApp } from '../testing/setUpTestApp';
import DrawerItem from './DrawerItem';

test.each([
  [{ count: 0, hasMore: false }, 'Inbox'],
  [{ count: 3, hasMore: false }, 'Inbox, 3 new'],
  [{ count: 10, hasMore: true }, 'Inbox, 10+ new'],
])('with the badge %j, the accessible name is "%s"', async (badge, expectedName) => {
  setUpTestApp();

  render(<DrawerItem label="Inbox" icon="mail" badge={badge} onPress={jest.fn()} />);

  expect(await screen.findByRole('button', { name: expectedName })).toBeOnTheScreen();
});
