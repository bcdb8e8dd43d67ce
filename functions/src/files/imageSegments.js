// A segment is the `{ type, start, end, data }` of a JPEG marker segment or of a PNG chunk.
const JPEG_MARKER_PREFIX = 0xff;
const JPEG_START_OF_SCAN = 0xda;
const JPEG_END_OF_IMAGE = 0xd9;

/** False for a stuffed zero, a fill byte and the markers that have no data. */
function hasLengthField(marker) {
  const isRestartOrStart = marker >= 0xd0 && marker <= 0xd8;
  return marker > 0x01 && marker !== JPEG_MARKER_PREFIX && !isRestartOrStart;
}

/** Skips each segment by its length, because an EXIF thumbnail has an end marker of its own. */
function* readJpegSegments(bytes) {
  let start = 2;
  let hasScan = false;
  while (start !== -1 && start + 2 <= bytes.length) {
    const type = bytes[start + 1];
    let end = start + 1;
    if (type === JPEG_END_OF_IMAGE) {
      if (hasScan) yield { type, start, end: start + 2, isLast: true };
      return;
    }
    if (hasLengthField(type) && start + 4 <= bytes.length) {
      end = start + 2 + bytes.readUInt16BE(start + 2);
      hasScan ||= type === JPEG_START_OF_SCAN;
      yield { type, start, end, data: bytes.subarray(start + 4, end) };
    }
    start = bytes.indexOf(JPEG_MARKER_PREFIX, end);
  }
}

function* readPngChunks(bytes) {
  let start = 8;
  while (start + 8 <= bytes.length) {
    const type = bytes.toString('latin1', start + 4, start + 8);
    // A chunk is its length, type and CRC (4 bytes each) plus its data.
    const end = start + 12 + bytes.readUInt32BE(start);
    const isLast = type === 'IEND';
    yield { type, start, end, data: bytes.subarray(start + 8, end - 4), isLast };
    if (isLast) return;
    start = end;
  }
}

/** Yields the segments up to the end marker, which has `isLast`. Pixels are not decoded. */
export function readImageSegments(bytes, mime) {
  return mime === 'image/png' ? readPngChunks(bytes) : readJpegSegments(bytes);
}

export function isCompleteImage(bytes, mime) {
  for (const { isLast } of readImageSegments(bytes, mime)) if (isLast) return true;
  return false;
}
