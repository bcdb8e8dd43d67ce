import { AppError } from '../api/AppError';
import { decodeImage } from './decodeImage';
import { deleteTemporaryFile, getFileSize } from './temporaryFiles';

const TARGET_BYTES = 1024 * 1024;

/** Tried in order. An A4 page has 215 dpi at 4.5 megapixels and 144 dpi at 2. */
const ENCODINGS = [
  { maxPixelCount: 4_500_000, quality: 0.8 },
  { maxPixelCount: 4_500_000, quality: 0.6 },
  { maxPixelCount: 3_000_000, quality: 0.55 },
  { maxPixelCount: 2_000_000, quality: 0.5 },
];

function scaleToPixelCount({ width, height }, maxPixelCount) {
  const scale = Math.min(1, Math.sqrt(maxPixelCount / (width * height)));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

async function encodeWithinTarget(image, [{ maxPixelCount, quality }, ...smallerEncodings]) {
  const uri = await image.encodeJpeg(scaleToPixelCount(image, maxPixelCount), quality);
  if (smallerEncodings.length === 0 || (await getFileSize(uri)) <= TARGET_BYTES) return uri;
  deleteTemporaryFile(uri);
  return encodeWithinTarget(image, smallerEncodings);
}

/** Replaces the temporary file at `uri` with an upright JPEG without metadata. Returns its URI. */
export async function normalizePhoto(uri) {
  const image = await decodeImage(uri).catch((cause) => {
    throw new AppError('image_damaged', { cause });
  });
  try {
    return await encodeWithinTarget(image, ENCODINGS);
  } finally {
    image.release();
    deleteTemporaryFile(uri);
  }
}
