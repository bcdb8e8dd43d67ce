// sharp removes metadata only by encoding the pixels again, which would degrade a JPEG.
import { crc32 } from 'node:zlib';
import { buildOrientationExif, hasGpsDirectory, readOrientation } from './exif.js';
import { readImageSegments } from './imageSegments.js';

const EXIF_PREFIX = Buffer.from('Exif\0\0');
const JPEG_APP1 = 0xe1;

/** The application segments that define the colours. */
const JPEG_COLOR_SEGMENT_PATTERN = /^(ICC_PROFILE|Adobe)/;

/** Coordinates in XMP, and the PNG text chunks whose EXIF or XMP may be compressed. */
const LOCATION_KEYWORDS = ['Latitude', 'Raw profile type', 'XML:com.adobe.xmp'];

function hasExifPrefix(data) {
  return EXIF_PREFIX.equals(data.subarray(0, EXIF_PREFIX.length));
}

function encodeUint(value, byteCount) {
  const bytes = Buffer.alloc(byteCount);
  bytes.writeUIntBE(value, 0, byteCount);
  return bytes;
}

const FORMATS = {
  'image/jpeg': {
    isMetadata: ({ type, data }) =>
      type >= JPEG_APP1 && !JPEG_COLOR_SEGMENT_PATTERN.test(data.toString('latin1', 0, 11)),
    buildExifSegment(tiff) {
      const length = encodeUint(2 + EXIF_PREFIX.length + tiff.length, 2);
      return Buffer.concat([Buffer.from([0xff, JPEG_APP1]), length, EXIF_PREFIX, tiff]);
    },
  },
  'image/png': {
    isMetadata: ({ type }) => ['eXIf', 'iTXt', 'tEXt', 'zTXt', 'caBX'].includes(type),
    buildExifSegment(tiff) {
      const content = Buffer.concat([Buffer.from('eXIf'), tiff]);
      return Buffer.concat([encodeUint(tiff.length, 4), content, encodeUint(crc32(content), 4)]);
    },
  },
};

/** Returns the segment's EXIF data, which is empty for a segment of another kind. */
function getExif({ type, data }) {
  if (hasExifPrefix(data)) return data.subarray(EXIF_PREFIX.length);
  return type === 'eXIf' ? data : Buffer.alloc(0);
}

function holdsLocation(segment) {
  return (
    hasGpsDirectory(getExif(segment)) ||
    LOCATION_KEYWORDS.some((keyword) => segment.data.includes(keyword))
  );
}

function hasLocation(bytes, mime) {
  for (const segment of readImageSegments(bytes, mime)) {
    if (FORMATS[mime].isMetadata(segment) && holdsLocation(segment)) return true;
  }
  return false;
}

/** Also drops what follows the end marker, such as the video of a motion photo. */
function removeMetadata(bytes, mime) {
  const { isMetadata, buildExifSegment } = FORMATS[mime];
  const parts = [];
  let offset = 0;
  for (const segment of readImageSegments(bytes, mime)) {
    if (segment.isLast) parts.push(bytes.subarray(offset, segment.end));
    if (!isMetadata(segment)) continue;
    if (offset < segment.start) parts.push(bytes.subarray(offset, segment.start));
    offset = segment.end;
    const orientation = readOrientation(getExif(segment));
    if (orientation !== null) parts.push(buildExifSegment(buildOrientationExif(orientation)));
  }
  return Buffer.concat(parts);
}

/**
 * Returns `bytes` itself when the complete JPEG or PNG records no location. Otherwise returns a copy
 * with the same compressed pixels, colour profile and orientation, and no other metadata.
 */
export function removeImageLocation(bytes, mime) {
  return hasLocation(bytes, mime) ? removeMetadata(bytes, mime) : bytes;
}
