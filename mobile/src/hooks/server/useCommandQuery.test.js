import { act, renderHook, waitFor } from '@testing-library/react-native';
import { useNetworkStore } from '../../store/network';
import { resetMemory, setUpTestApp } from '../../testing/setUpTestApp';
import { useCommandQuery } from './useCommandQuery';

const SUMMARY = { earnedPaise: 200_00 };

function renderSummary() {
  return renderHook(() =>
    useCommandQuery('earnings.getSummary', { month: '2027-01' }, { persist: true }),
  );
}

beforeEach(() => {
  const { callFunction } = setUpTestApp().firebaseClient;
  callFunction.mockResolvedValue({ ...SUMMARY, serverTime: Date.now() });
});

test('shows the saved result after a restart without a network', async () => {
  const firstRun = renderSummary();
  await waitFor(() => expect(firstRun.result.current.data).toEqual(SUMMARY));
  firstRun.unmount();
  resetMemory();
  useNetworkStore.setState({ isOnline: false });

  const { result, unmount } = renderSummary();
  await waitFor(() => expect(result.current).toMatchObject({ status: 'ready', data: SUMMARY }));
  unmount();
});

test('loads by itself when the network returns', async () => {
  useNetworkStore.setState({ isOnline: false });
  const { result } = renderSummary();
  await waitFor(() => expect(result.current.error?.code).toBe('offline'));

  act(() => useNetworkStore.setState({ isOnline: true }));
  await waitFor(() => expect(result.current).toMatchObject({ status: 'ready', data: SUMMARY }));
});
