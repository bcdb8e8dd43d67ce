import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { findAccountFile } from '../../device/accountFiles';
import { useNetworkStore } from '../../store/network';
import { signOut } from '../../store/signOut';
import '../../testing/setUpFileMocks';
import { setUpTestApp } from '../../testing/setUpTestApp';
import ReceiptCard from './ReceiptCard';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

jest.useFakeTimers();

const RECEIPT_KEY = 'tasks/task-1/receipts/receipt-1';
const LINK = {
  url: 'http://127.0.0.1/receipt',
  name: 'Receipt DS-7K3M9Q.pdf',
  mime: 'application/pdf',
};

const downloadFile = jest.spyOn(File, 'downloadFileAsync');

async function pressButton(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

async function goOffline() {
  await act(async () => useNetworkStore.setState({ isOnline: false }));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

beforeEach(async () => {
  setUpTestApp().firebaseClient.callFunction.mockResolvedValue({ ...LINK, serverTime: Date.now() });
  downloadFile.mockImplementation(async (_url, file) => {
    file.write('receipt bytes');
    return file;
  });
  render(<ReceiptCard task={{ id: 'task-1', receiptId: 'receipt-1' }} />);
  await act(async () => {});
});

if (Platform.OS === 'android') {
  test('opens the receipt in a viewer with a read grant', async () => {
    const contentUri = 'content://app.dasti.mobile.FileSystemFileProvider/expo_files/receipt.pdf';
    jest.spyOn(File.prototype, 'contentUri', 'get').mockReturnValue(contentUri);
    await pressButton('Open receipt');

    expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
      data: contentUri,
      type: 'application/pdf',
      flags: 1,
    });
  });

  test('opens the share sheet when the phone has no viewer', async () => {
    startActivityAsync.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
    await pressButton('Open receipt');
    expect(getSharedFile().name).toBe(LINK.name);
  });
} else {
  test('opens the receipt in the share sheet under its own name', async () => {
    await pressButton('Open receipt');
    expect(getSharedFile().name).toBe(LINK.name);
  });
}

test('a receipt that was opened once can be shared offline', async () => {
  await pressButton('Open receipt');
  await goOffline();
  shareAsync.mockClear();
  await pressButton('Share receipt');

  expect(await getSharedFile().text()).toBe('receipt bytes');
  expect(downloadFile).toHaveBeenCalledTimes(1);
});

test('a receipt that was never opened is disabled offline', async () => {
  await goOffline();
  expect(screen.getByRole('button', { name: 'Open receipt' })).toBeDisabled();
});

test('an interrupted download is reported and not kept', async () => {
  downloadFile.mockImplementation(async (_url, file) => {
    file.write('rece');
    throw new Error('Unable to download a file: connection reset');
  });
  await pressButton('Open receipt');

  expect(screen.getByText(/^The file did not download/)).toBeOnTheScreen();
  expect(await findAccountFile(RECEIPT_KEY)).toBeNull();
});

test('signing out deletes the saved receipt', async () => {
  await pressButton('Share receipt');
  await act(signOut);
  expect(getSharedFile().exists).toBe(false);
});

test('a download that finishes after sign-out is not kept', async () => {
  downloadFile.mockImplementation(async (_url, file) => {
    await signOut();
    file.write('receipt bytes');
  });
  await pressButton('Share receipt');

  expect(await findAccountFile(RECEIPT_KEY)).toBeNull();
  expect(shareAsync).not.toHaveBeenCalled();
});
