import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Replaces AppState's inert mock. Returns a function that moves the app to another state. */
export function mockAppState() {
  const listeners = new Set();
  AppState.addEventListener.mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (appState) => act(async () => listeners.forEach((listener) => listener(appState)));
}
