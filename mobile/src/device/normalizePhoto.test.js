import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { createCacheFile, mockImageManipulator } from '../testing/setUpFileMocks';
import { normalizePhoto } from './normalizePhoto';

const CAMERA_SIZE = { width: 3000, height: 4000 };

test.each([
  [CAMERA_SIZE, { width: 1837, height: 2449 }],
  [
    { width: 800, height: 600 },
    { width: 800, height: 600 },
  ],
])('encodes a photo of %j as a JPEG of %j', async (size, expectedSize) => {
  const saveImage = mockImageManipulator({ size });
  await normalizePhoto(createCacheFile());
  expect(saveImage.mock.calls).toEqual([[expectedSize, { format: 'jpeg', compress: 0.8 }]]);
});

test('lowers the quality until the photo fits in 1 MB', async () => {
  const getEncodedBytes = ({ compress }) => (compress > 0.6 ? 1_400_000 : 900_000);
  mockImageManipulator({ size: CAMERA_SIZE, getEncodedBytes });
  expect(new File(await normalizePhoto(createCacheFile())).size).toBe(900_000);
});

test('deletes the original, which carries the location', async () => {
  mockImageManipulator({ size: CAMERA_SIZE });
  const originalUri = createCacheFile();
  await normalizePhoto(originalUri);
  expect(new File(originalUri).exists).toBe(false);
});

test('refuses a file that cannot be decoded', async () => {
  ImageManipulator.manipulate = () => ({
    renderAsync: () => Promise.reject(new Error('Could not load the image')),
    release: () => {},
  });
  await expect(normalizePhoto(createCacheFile())).rejects.toMatchObject({ code: 'image_damaged' });
});
