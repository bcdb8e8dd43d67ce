import { getActionFromState, getStateFromPath } from '@react-navigation/native';
import { createLinking } from './linking';

jest.mock('expo-linking', () => ({ createURL: () => 'dasti://' }));

const HOME_ROUTES = [
  { name: 'Home', path: '' },
  { name: 'Inbox', path: 'inbox' },
];

test.each([
  ['a stack', HOME_ROUTES],
  ['tabs in a stack', [{ name: 'Tabs', routes: HOME_ROUTES }]],
])("in %s, the root path opens what React Navigation's own matching opens", (_name, routes) => {
  const linking = createLinking(routes);
  const getAction = (parsePath) =>
    getActionFromState(parsePath('/', linking.config), linking.config);

  expect(getAction(linking.getStateFromPath)).toEqual(getAction(getStateFromPath));
});
