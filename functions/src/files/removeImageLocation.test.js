import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { removeImageLocation } from './removeImageLocation.js';

const LOCATION_TEXT = 'Chamber 12';
const GPS_EXIF = { IFD3: { GPSLatitude: '28/1 42/1 0/1', GPSMapDatum: LOCATION_TEXT } };
const GPS_XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/" GPSLatitude="${LOCATION_TEXT}"/>`;

function createImage() {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 };
  return sharp({ create: { width: 120, height: 80, channels: 3, noise } });
}

const createPhoto = () => createImage().withExif(GPS_EXIF).withMetadata({ orientation: 6 });
const decodeUpright = (bytes) => sharp(bytes).autoOrient().raw().toBuffer();

describe.each([
  ['a baseline JPEG', 'image/jpeg', (image) => image.jpeg()],
  ['a progressive JPEG', 'image/jpeg', (image) => image.jpeg({ progressive: true })],
  [
    'a CMYK JPEG',
    'image/jpeg',
    (image) => image.toColourspace('cmyk').withIccProfile('cmyk').jpeg(),
  ],
  ['a Display P3 JPEG', 'image/jpeg', (image) => image.withIccProfile('p3').jpeg()],
  ['a PNG', 'image/png', (image) => image.png()],
])('%s', (_title, mime, encodeImage) => {
  test('loses its EXIF location', async () => {
    const photo = await encodeImage(createPhoto()).toBuffer();
    expect(photo.includes(LOCATION_TEXT)).toBe(true);
    expect(removeImageLocation(photo, mime).includes(LOCATION_TEXT)).toBe(false);
  });

  test('loses its XMP location', async () => {
    const photo = await encodeImage(createImage().withXmp(GPS_XMP)).toBuffer();
    expect(await sharp(photo).metadata()).toHaveProperty('xmp');
    expect(await sharp(removeImageLocation(photo, mime)).metadata()).not.toHaveProperty('xmp');
  });

  test('decodes to the same upright pixels', async () => {
    const photo = await encodeImage(createPhoto()).toBuffer();
    const pixels = await decodeUpright(removeImageLocation(photo, mime));
    expect(pixels.equals(await decodeUpright(photo))).toBe(true);
  });

  test('is unchanged when it has no location', async () => {
    const scan = await encodeImage(
      createImage().withExif({ IFD0: { Make: 'Scanner' } }),
    ).toBuffer();
    expect(removeImageLocation(scan, mime)).toBe(scan);
  });
});

test('drops the video that follows a motion photo', async () => {
  const photo = await createPhoto().jpeg().toBuffer();
  const motionPhoto = Buffer.concat([photo, Buffer.from('ftypmp42 +28.7000+077.1000/')]);
  expect(removeImageLocation(motionPhoto, 'image/jpeg').includes('+28.7000')).toBe(false);
});

describe('EXIF data from a camera', () => {
  async function createJpegWithExif(tiffHex) {
    const jpeg = await createImage().jpeg().toBuffer();
    const segment = Buffer.from(`ffe10000457869660000${tiffHex.replaceAll(' ', '')}`, 'hex');
    segment.writeUInt16BE(segment.length - 2, 2);
    return Buffer.concat([jpeg.subarray(0, 2), segment, jpeg.subarray(2)]);
  }

  test('is removed when a big-endian directory has a GPS entry', async () => {
    const photo = await createJpegWithExif('4d4d002a 00000008 0001 8825 0004 00000001 0000001a');
    expect(removeImageLocation(photo, 'image/jpeg').includes('Exif')).toBe(false);
  });

  test.each([
    ['its header', '4d4d002a'],
    ['its directory', '4d4d002a 00000008'],
    ['an entry', '4d4d002a 00000008 0002 0112'],
  ])('is accepted when truncated at %s', async (_title, tiffHex) => {
    const photo = await createJpegWithExif(tiffHex);
    expect(removeImageLocation(photo, 'image/jpeg')).toBe(photo);
  });
});
