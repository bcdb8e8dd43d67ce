// A picked file is `{ uri, name, mime, isPhoto }`. `name` and `mime` are null when unknown.
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { AppError } from '../api/AppError';
import { runWithAppLockPaused } from '../store/appLock';

/** Full quality, because `normalizePhoto` compresses the result. */
const PHOTO_OPTIONS = { mediaTypes: ['images'], quality: 1 };

/** Matches the MIME type or the file name of a photo format that the server does not take. */
const CONVERTED_FORMAT_PATTERN = /[./](hei[cf]|webp)$/i;

function toPhotos({ assets }, { hasGeneratedName }) {
  return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
    uri,
    name: (!hasGeneratedName && fileName) || null,
    mime: mimeType ?? null,
    isPhoto: true,
  }));
}

async function pickFromCamera() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new AppError('picker_permission_denied');
  return toPhotos(await ImagePicker.launchCameraAsync(PHOTO_OPTIONS), { hasGeneratedName: true });
}

/** The system photo picker needs no permission, so none is requested. */
async function pickFromGallery({ multiple }) {
  const options = { ...PHOTO_OPTIONS, allowsMultipleSelection: multiple };
  return toPhotos(await ImagePicker.launchImageLibraryAsync(options), { hasGeneratedName: false });
}

async function pickFromFiles({ multiple, imagesOnly }) {
  // A filter for PDFs would hide those without an extension, which have a generic MIME type.
  const type = imagesOnly ? 'image/*' : '*/*';
  const { assets } = await getDocumentAsync({ type, multiple, base64: false });
  return (assets ?? []).map(({ uri, name, mimeType }) => ({
    uri,
    name: name || null,
    mime: mimeType || null,
    isPhoto: imagesOnly || [mimeType, name].some((text) => CONVERTED_FORMAT_PATTERN.test(text)),
  }));
}

const PICKERS = { camera: pickFromCamera, gallery: pickFromGallery, files: pickFromFiles };

/** Opens the picker `source` and resolves to the picked files, or to none when it is cancelled. */
export async function pickFiles(source, { multiple = false, imagesOnly = false } = {}) {
  try {
    return await runWithAppLockPaused(() => PICKERS[source]({ multiple, imagesOnly }));
  } catch (cause) {
    // The launch itself can be denied too: Android 9 also asks for storage access at that point.
    const isDenied = /permission/i.test(cause.code);
    throw new AppError(isDenied ? 'picker_permission_denied' : 'picker_failed', { cause });
  }
}

/** Resolves to the photos that were picked while Android had destroyed the app. */
export async function recoverPickedPhotos(source) {
  const result = await ImagePicker.getPendingResultAsync();
  return toPhotos(result ?? {}, { hasGeneratedName: source === 'camera' });
}
