import { fireEvent, render, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import Text from '../components/ui/Text';
import { setUpTestApp } from '../testing/setUpTestApp';
import RoleStack from './RoleStack';

jest.mock('../root/NavigationEffects', () => () => null);
jest.mock('expo-linking', () => ({
  createURL: () => 'dasti://',
  getLinkingURL: () => 'dasti://tasks/task-7',
  clearInitialURL: jest.fn(),
}));

jest.useFakeTimers();

const HomeScreen = () => <Text>Home screen</Text>;
const TaskScreen = ({ route }) => <Text>{route.params.taskId}</Text>;

const ROUTES = [
  { name: 'Home', path: '', component: HomeScreen },
  {
    name: 'TaskDetail',
    path: 'tasks/:taskId',
    component: TaskScreen,
  },
];

beforeEach(() => setUpTestApp());

test('a link received before sign-in opens its screen above the home screen', async () => {
  render(<RoleStack routes={ROUTES} />);
  expect(await screen.findByText('task-7')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Home screen')).toBeOnTheScreen();
});

test('the link is cleared, so that the next account does not open it', async () => {
  render(<RoleStack routes={ROUTES} />);
  await screen.findByText('task-7');

  expect(Linking.clearInitialURL).toHaveBeenCalled();
});
