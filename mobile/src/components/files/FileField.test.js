import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import uuid from 'react-native-uuid';
import { useNetworkStore } from '../../store/network';
import { storePickedFile, saveUploadList } from '../../store/uploadStorage';
import {
  createCacheFile,
  mockImageManipulator,
  mockNativeUploads,
} from '../../testing/setUpFileMocks';
import { setUpTestApp } from '../../testing/setUpTestApp';
import FileField from './FileField';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');

const GRANTED = { status: 'granted', granted: true, canAskAgain: true, expires: 'never' };
const DENIED = { status: 'denied', granted: false, canAskAgain: false, expires: 'never' };
const CANCELLED_RESULT = { canceled: true, assets: null };
const UPLOAD_LINK = { url: 'http://127.0.0.1/upload', headers: {} };
const STORED_TEXT = /^Saved on this device/;

const onChange = jest.fn();
let storageKey;

function createPickerResult(asset) {
  return { canceled: false, assets: [{ uri: createCacheFile(2048), ...asset }] };
}

const createCameraResult = () => createPickerResult({ fileName: null, mimeType: 'image/jpeg' });

async function renderField() {
  render(<FileField label="Receipt" storageKey={storageKey} onChange={onChange} />);
  await act(async () => {});
}

async function pressButton(name) {
  await act(async () => {
    fireEvent.press(screen.getByRole('button', { name }));
  });
}

async function reconnectAndFinishUpload() {
  const requests = mockNativeUploads();
  await act(async () => useNetworkStore.setState({ isOnline: true }));
  await waitFor(() => expect(requests).toHaveLength(1));
  await act(async () => requests[0].respond(200));
}

beforeEach(() => {
  const { firebaseClient } = setUpTestApp({ user: { role: 'runner' } });
  firebaseClient.callFunction.mockResolvedValue({ links: [UPLOAD_LINK], serverTime: Date.now() });
  useNetworkStore.setState({ isOnline: false });
  storageKey = `receipt/${uuid.v4()}`;
  mockImageManipulator({ size: { width: 3000, height: 4000 } });
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue(GRANTED);
});

test('a photo taken offline is previewed and kept', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue(createCameraResult());
  await renderField();
  await pressButton('Take photo');

  expect(await screen.findByText(STORED_TEXT)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Enlarge Receipt' })).toBeOnTheScreen();
  expect(onChange).not.toHaveBeenCalled();
});

test('a file kept by an earlier run is uploaded on reconnecting', async () => {
  const upload = { id: 'upload-1', groupKey: storageKey, name: 'Slip.pdf', uploadedAt: null };
  const storedFile = await storePickedFile(upload, { uri: createCacheFile() });
  await saveUploadList(storageKey, [{ ...upload, ...storedFile }]);
  await renderField();
  await reconnectAndFinishUpload();

  expect(onChange.mock.calls).toEqual([['upload-1']]);
});

test('the photo comes back after the app was destroyed behind the camera', async () => {
  ImagePicker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
  await renderField();
  await pressButton('Take photo');
  screen.unmount();

  ImagePicker.getPendingResultAsync.mockResolvedValueOnce(createCameraResult());
  await renderField();

  expect(await screen.findByText(STORED_TEXT)).toBeOnTheScreen();
});

test.each([
  ['Gallery', ImagePicker.launchImageLibraryAsync, { fileName: 'IMG_0042.HEIC' }],
  ['Choose file', getDocumentAsync, { name: 'IMG_0042.HEIC' }],
])('a HEIC photo from %s becomes a JPEG', async (buttonName, launchPicker, asset) => {
  launchPicker.mockResolvedValue(createPickerResult({ ...asset, mimeType: 'image/heic' }));
  await renderField();
  await pressButton(buttonName);
  await reconnectAndFinishUpload();

  expect(screen.getByText('IMG_0042.jpg')).toBeOnTheScreen();
  expect(screen.getByText('Ready · 489 KB')).toBeOnTheScreen();
});

test('a file whose picker gives no size or type is measured on disk', async () => {
  getDocumentAsync.mockResolvedValue(
    createPickerResult({ name: 'scan', size: null, mimeType: null }),
  );
  await renderField();
  await pressButton('Choose file');
  await reconnectAndFinishUpload();

  expect(screen.getByText('Ready · 2 KB')).toBeOnTheScreen();
});

test('removing an uploaded file reports null', async () => {
  getDocumentAsync.mockResolvedValue(createPickerResult({ name: 'scan.pdf' }));
  await renderField();
  await pressButton('Choose file');
  await reconnectAndFinishUpload();
  await pressButton('Remove scan.pdf');

  expect(onChange).toHaveBeenLastCalledWith(null);
});

test('a second tap does not open a second camera', async () => {
  ImagePicker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
  await renderField();
  await pressButton('Take photo');
  await pressButton('Take photo');

  expect(ImagePicker.launchCameraAsync).toHaveBeenCalledTimes(1);
});

test('a cancelled picker leaves the field empty', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue(CANCELLED_RESULT);
  await renderField();
  await pressButton('Take photo');

  expect(screen.root).toHaveTextContent(/Choose file$/);
  expect(screen.queryByText(STORED_TEXT)).toBeNull();
});

test('denied camera access offers the settings and still the file picker', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings');
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue(DENIED);
  await renderField();
  await pressButton('Take photo');
  await pressButton('Open settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', { name: 'Choose file' })).toBeEnabled();
});

test.each([
  ['ERR_USER_REJECTED_PERMISSIONS', /^Dasti is not allowed/],
  ['ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT', /^That did not work/],
])('a launch that fails with %s says why', async (code, expectedText) => {
  ImagePicker.launchCameraAsync.mockRejectedValue(Object.assign(new Error(code), { code }));
  await renderField();
  await pressButton('Take photo');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
