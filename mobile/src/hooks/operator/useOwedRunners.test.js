import { onlineManager } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { flushPromises } from '../../testing/flushPromises';
import { setUpTestApp } from '../../testing/setUpTestApp';
import { useOwedRunners } from './useOwedRunners';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

test('reports that it is offline instead of loading', async () => {
  setUpTestApp({ user: { role: 'operator' } });
  onlineManager.setOnline(false);
  const { result } = renderHook(useOwedRunners);
  await flushPromises();
  expect(result.current).toMatchObject({ status: 'error', error: { code: 'offline' } });
});
