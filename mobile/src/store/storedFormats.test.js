// deviceStorageVersion1.json is the AsyncStorage of an advocate's phone in the first release's
// format. Never edit it: a release that fails here needs a default or a migration. See docs/data.md.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import AdvocateNavigator from '../navigation/AdvocateNavigator';
import savedItems from '../testing/deviceStorageVersion1.json';
import { setUpTestApp } from '../testing/setUpTestApp';
import { useNetworkStore } from './network';
import { restoreSession } from './session';

jest.mock('../root/NavigationEffects', () => () => null);
jest.mock('expo-linking', () => ({
  createURL: () => 'dasti://',
  getLinkingURL: jest.fn(() => null),
  clearInitialURL: jest.fn(),
}));

jest.useFakeTimers({ now: Date.parse('2027-01-11T10:00:00+05:30') });

async function startOfflineAt(path) {
  setUpTestApp({ user: null });
  useNetworkStore.setState({ isOnline: false });
  await AsyncStorage.multiSet(Object.entries(savedItems));
  await restoreSession();
  getLinkingURL.mockReturnValueOnce(`dasti://${path}`);
  render(<AdvocateNavigator />);
}

describe('with the storage of version 1 and no network', () => {
  test('Home lists the cached task', async () => {
    await startOfflineAt('');
    expect(await screen.findByText('Rao v. Das')).toBeOnTheScreen();
  });

  test('a cached task opens', async () => {
    await startOfflineAt('tasks/in-payout');
    expect(await screen.findAllByText(/DS-JP5QGK/)).not.toHaveLength(0);
  });

  test('the wizard resumes the draft with what was typed', async () => {
    await startOfflineAt('drafts/local-draft/case');
    expect(await screen.findByLabelText('Case number')).toHaveDisplayValue('EX 12/2027');
    expect(screen.getByDisplayValue('Two sets, please')).toBeOnTheScreen();
  });
});
