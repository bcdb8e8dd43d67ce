// expo-file-system runs its real JavaScript over its own in-memory mock of the native module.
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import uuid from 'react-native-uuid';
import { deleteAccountFiles } from '../device/accountFiles';
import { removeUploads } from '../store/uploadQueue';

afterEach(async () => {
  await removeUploads(() => true);
  await deleteAccountFiles();
});

/** Creates a file in the cache directory, where the pickers put theirs, and returns its URI. */
export function createCacheFile(sizeBytes = 1000) {
  const file = new File(Paths.cache, uuid.v4());
  file.write(new Uint8Array(sizeBytes));
  return file.uri;
}

/** Returns the list of native upload requests. Each stays pending until a test settles it. */
export function mockNativeUploads() {
  const requests = [];
  jest.spyOn(File.prototype, 'createUploadTask').mockImplementation(function (url, options) {
    const { uri, size: totalBytes } = this;
    const response = new Promise((resolve, reject) => {
      options.signal.addEventListener('abort', () =>
        reject(new Error('The operation was aborted.')),
      );
      requests.push({
        url,
        uri,
        options,
        isAborted: () => options.signal.aborted,
        emitProgress: (bytesSent) => options.onProgress({ bytesSent, totalBytes }),
        respond: (status) => resolve({ status, body: '', headers: {} }),
        fail: () => reject(new Error('Unable to upload a file: connection reset')),
      });
    });
    return { uploadAsync: () => response, release: () => {} };
  });
  return requests;
}

/**
 * Makes expo-image-manipulator decode every file as an image of `size`. Returns the mock of
 * `saveAsync`, which receives the image's size and the save options.
 */
export function mockImageManipulator({ size, getEncodedBytes = () => 500_000 }) {
  const saveImage = jest.fn(async ({ width, height }, options) => {
    return { uri: createCacheFile(getEncodedBytes(options)), width, height };
  });
  const createContext = ({ width, height }) => ({
    resize: createContext,
    release: () => {},
    renderAsync: async () => ({
      width,
      height,
      release: () => {},
      saveAsync: (options) => saveImage({ width, height }, options),
    }),
  });
  ImageManipulator.manipulate = () => createContext(size);
  return saveImage;
}
