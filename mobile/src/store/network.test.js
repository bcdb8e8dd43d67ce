import NetInfo from '@react-native-community/netinfo';
import { mockAppState } from '../testing/appState';
import { setUpTestApp } from '../testing/setUpTestApp';
import { useNetworkStore, watchNetwork } from './network';
import { getServerNow, restoreServerClock, useServerClockStore } from './serverClock';

const HEALTH_URL = 'http://127.0.0.1/health';
const DEVICE_TIME = Date.UTC(2027, 0, 11, 4);
const SERVER_TIME = Date.UTC(2027, 0, 11, 3);

let setAppState;

const getConfiguration = () => NetInfo.configure.mock.lastCall[0];
const reportNetworkState = (state) => NetInfo.addEventListener.mock.lastCall[0](state);
const answerProbe = (body) => getConfiguration().reachabilityTest({ json: async () => body });

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(DEVICE_TIME);
  setUpTestApp();
  setAppState = mockAppState();
  watchNetwork(HEALTH_URL);
});

test('probes our own health function, also where the system reports reachability', () => {
  expect(getConfiguration()).toMatchObject({
    reachabilityUrl: HEALTH_URL,
    useNativeReachability: false,
  });
});

test.each([
  ['the first probe is in flight', { isConnected: true, isInternetReachable: null }, true],
  ['there is no network', { isConnected: false, isInternetReachable: null }, false],
  ['Wi-Fi has no uplink', { isConnected: true, isInternetReachable: false }, false],
])('when %s', (_description, networkState, isOnline) => {
  reportNetworkState(networkState);
  expect(useNetworkStore.getState().isOnline).toBe(isOnline);
});

test('stays offline on a new network until a probe succeeds', () => {
  reportNetworkState({ isConnected: false, isInternetReachable: false });
  reportNetworkState({ isConnected: true, isInternetReachable: null });
  expect(useNetworkStore.getState().isOnline).toBe(false);
  reportNetworkState({ isConnected: true, isInternetReachable: true });
  expect(useNetworkStore.getState().isOnline).toBe(true);
});

test("a captive portal's response fails the probe", async () => {
  expect(await answerProbe({ loginRequired: true })).toBe(false);
});

test('a probe corrects a wrong device clock', async () => {
  await answerProbe({ serverTime: SERVER_TIME });
  expect(getServerNow()).toBe(SERVER_TIME);
});

test('the clock correction survives a restart without a network', async () => {
  await answerProbe({ serverTime: SERVER_TIME });
  useServerClockStore.setState({ offsetMs: 0 });
  await restoreServerClock();
  expect(getServerNow()).toBe(SERVER_TIME);
});

test('returning to the foreground probes again', async () => {
  await setAppState('active');
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
