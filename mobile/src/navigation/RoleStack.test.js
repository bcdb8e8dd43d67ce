import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { useState } from 'react';
import { Linking as NativeLinking, Modal } from 'react-native';

import Button from '../components/ui/Button';
import Sheet from '../components/ui/Sheet';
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
const TermsScreen = () => <Text>Terms screen</Text>;

function TaskScreen({ route }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button title={route.params.taskId} onPress={() => setIsSheetOpen(true)} />
      <Sheet visible={isSheetOpen} title="Cancel the task?" onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

const ROUTES = [
  { name: 'Home', path: '', component: HomeScreen },
  { name: 'TaskDetail', path: 'tasks/:taskId', component: TaskScreen },
  { name: 'Terms', path: 'terms', component: TermsScreen },
];

async function openTaskSheet() {
  render(<RoleStack routes={ROUTES} />);
  fireEvent.press(await screen.findByRole('button', { name: 'task-7' }));
  await screen.findByText('Cancel the task?');
}

function receiveLink(url) {
  const [, handleLink] = NativeLinking.addEventListener.mock.lastCall;
  return act(async () => handleLink({ url }));
}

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

test('a link to another task closes the sheet that was opened for the first', async () => {
  await openTaskSheet();

  await receiveLink('dasti://tasks/task-8');

  expect(screen.getByText('task-8')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test('an open sheet is dismissed under another screen, and presented again on return', async () => {
  await openTaskSheet();

  await receiveLink('dasti://terms');
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(await screen.findByText('Cancel the task?')).toBeOnTheScreen();
});
