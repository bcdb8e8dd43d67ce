import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { saveOpenPicker } from '../store/openPicker';
import { setUpTestApp } from '../testing/setUpTestApp';
import PickerRedirect from './PickerRedirect';

const TASK_ROUTE = { name: 'TaskDetail', params: { taskId: 'task-1' } };
const Stack = createStackNavigator();
const Tabs = createBottomTabNavigator();
const EmptyScreen = () => null;

function TabsScreen() {
  return (
    <Tabs.Navigator tabBar={() => null} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Home" component={EmptyScreen} />
      <Tabs.Screen name="Profile" component={EmptyScreen} />
    </Tabs.Navigator>
  );
}

/** Resolves to the route that the app shows after it has started. */
async function startApp() {
  const navigationRef = createRef();
  render(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator screenOptions={{ animation: 'none', headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabsScreen} />
        <Stack.Screen name="TaskDetail" component={EmptyScreen} />
      </Stack.Navigator>
      <PickerRedirect />
    </NavigationContainer>,
  );
  await act(async () => {});
  const route = navigationRef.current.getCurrentRoute();
  screen.unmount();
  return route;
}

beforeEach(async () => {
  setUpTestApp();
  await saveOpenPicker({ groupKey: 'receipt/task-1', source: 'camera', route: TASK_ROUTE });
});

test('only Android returns to the screen whose picker was open', async () => {
  expect(await startApp()).toMatchObject(Platform.OS === 'android' ? TASK_ROUTE : { name: 'Home' });
});

test('the start after that stays on Home', async () => {
  await startApp();
  expect(await startApp()).toMatchObject({ name: 'Home' });
});

test('only Android returns to the tab whose picker was open', async () => {
  await saveOpenPicker({ groupKey: 'portrait', source: 'camera', route: { name: 'Profile' } });
  expect(await startApp()).toMatchObject({ name: Platform.OS === 'android' ? 'Profile' : 'Home' });
});
