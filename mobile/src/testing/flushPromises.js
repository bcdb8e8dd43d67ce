import { act } from '@testing-library/react-native';

const { setImmediate } = jest.requireActual('timers');

/** Runs `action`, and then every promise callback and render that it causes. */
export async function flushPromises(action = () => {}) {
  await act(async () => action());
  await act(() => new Promise((resolve) => setImmediate(resolve)));
}
