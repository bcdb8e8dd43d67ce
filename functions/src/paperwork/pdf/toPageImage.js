import sharp from 'sharp';

/** A4 at 300 dpi. */
const PAGE_PIXELS = { width: 2480, height: 3508 };

/** Bounds memory, because an interlaced or progressive image is decoded whole. */
const MAX_INPUT_PIXEL_COUNT = 50_000_000;

/** Converts a JPEG or PNG to an upright JPEG that fits a page. PDFKit embeds that undecoded. */
export function toPageImage(bytes) {
  return sharp(bytes, { limitInputPixels: MAX_INPUT_PIXEL_COUNT, failOn: 'error' })
    .autoOrient()
    .resize({ ...PAGE_PIXELS, fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 90 })
    .toBuffer();
}
