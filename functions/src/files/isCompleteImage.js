const JPEG_MARKER_PREFIX = 0xff;
const JPEG_START_OF_SCAN = 0xda;
const JPEG_END_OF_IMAGE = Buffer.from([0xff, 0xd9]);

/** Skips the header segments by length, because an EXIF thumbnail has an end marker of its own. */
function isCompleteJpeg(bytes) {
  let offset = 2;
  while (offset !== -1 && offset + 4 <= bytes.length) {
    const marker = bytes[offset + 1];
    if (marker === JPEG_START_OF_SCAN) return bytes.includes(JPEG_END_OF_IMAGE, offset);
    const isFillByte = marker === JPEG_MARKER_PREFIX;
    const segmentLength = isFillByte ? 1 : 2 + bytes.readUInt16BE(offset + 2);
    offset = bytes.indexOf(JPEG_MARKER_PREFIX, offset + segmentLength);
  }
  return false;
}

function isCompletePng(bytes) {
  let offset = 8;
  while (offset + 8 <= bytes.length) {
    if (bytes.toString('latin1', offset + 4, offset + 8) === 'IEND') return true;
    // A chunk is its length, type and CRC (4 bytes each) plus its data.
    offset += 12 + bytes.readUInt32BE(offset);
  }
  return false;
}

/** True when the image data reaches its end marker. Pixels are not decoded. */
export function isCompleteImage(bytes, mime) {
  return mime === 'image/png' ? isCompletePng(bytes) : isCompleteJpeg(bytes);
}
