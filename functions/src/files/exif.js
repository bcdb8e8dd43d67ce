// EXIF data is a TIFF structure: a header with the byte order, then directories of entries.
const HEADER_BYTES = 8;
const ENTRY_BYTES = 12;
const ORIENTATION_TAG = 0x0112;
const GPS_DIRECTORY_TAG = 0x8825;

/** Returns the first 16 bits of the value of `tag` in the first directory, or null without it. */
function readTagValue(tiff, tag) {
  if (tiff.length < HEADER_BYTES) return null;
  const view = new DataView(tiff.buffer, tiff.byteOffset, tiff.length);
  const isLittleEndian = tiff.toString('latin1', 0, 2) === 'II';
  const readUint16 = (offset) => view.getUint16(offset, isLittleEndian);

  const directoryOffset = view.getUint32(4, isLittleEndian);
  const entriesOffset = directoryOffset + 2;
  if (entriesOffset > tiff.length) return null;
  const entriesEnd = Math.min(
    entriesOffset + readUint16(directoryOffset) * ENTRY_BYTES,
    tiff.length,
  );
  for (let offset = entriesOffset; offset + ENTRY_BYTES <= entriesEnd; offset += ENTRY_BYTES) {
    if (readUint16(offset) === tag) return readUint16(offset + 8);
  }
  return null;
}

export function hasGpsDirectory(tiff) {
  return readTagValue(tiff, GPS_DIRECTORY_TAG) !== null;
}

export function readOrientation(tiff) {
  return readTagValue(tiff, ORIENTATION_TAG);
}

/** Big-endian EXIF data whose only entry is `orientation`. */
export function buildOrientationExif(orientation) {
  const tiff = Buffer.alloc(26);
  tiff.write('MM\0*', 'latin1');
  tiff.writeUInt32BE(HEADER_BYTES, 4); // directory offset
  tiff.writeUInt16BE(1, 8); // entry count
  tiff.writeUInt16BE(ORIENTATION_TAG, 10);
  tiff.writeUInt16BE(3, 12); // type SHORT
  tiff.writeUInt32BE(1, 14); // value count
  tiff.writeUInt16BE(orientation, 18);
  return tiff;
}
