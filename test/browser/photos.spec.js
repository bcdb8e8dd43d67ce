import sharp from 'sharp';
import { buildFile, chooseFiles, downloadBytes } from './support/files.js';
import { checkScreen, expect, test } from './support/fixtures.js';
import { getButton } from './support/locators.js';

/** A noisy 12-megapixel shot with a location. Its left edge is black and, upright, is the top. */
function createCameraShot() {
  const noise = { type: 'gaussian', mean: 210, sigma: 14 };
  const blackEdge = { create: { width: 400, height: 3000, channels: 3, background: 'black' } };
  return sharp({ create: { width: 4000, height: 3000, channels: 3, background: 'white' } })
    .composite([
      { input: { create: { width: 500, height: 500, channels: 3, noise } }, tile: true },
      { input: blackEdge, gravity: 'west' },
    ])
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '28/1 42/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 95 })
    .toBuffer();
}

test('a camera shot is previewed, and arrives upright, small and without its location', async ({
  runner,
  createTask,
  openTask,
}) => {
  const page = await openTask(runner, await createTask('at_court'));
  await chooseFiles(
    page,
    buildFile('IMG_0042.jpg', await createCameraShot(), 'image/jpeg'),
    'Take photo',
  );
  await expect(page.getByText(/^Ready · /)).toBeVisible();
  await checkScreen(page, 'receipt-preview');

  await getButton(page, 'Enlarge Receipt').click();
  await getButton(page, 'Zoom in').click();
  await expect(page.getByRole('dialog', { name: 'Receipt' })).toContainText('200%');
  await checkScreen(page, 'image-viewer');
  await getButton(page, 'Close').click();

  await getButton(page, 'Submitted: send receipt').click();
  const receipt = await downloadBytes(page, getButton(page, 'Download receipt'));
  await checkScreen(page, 'receipt-card');

  const { format, width, height, exif } = await sharp(receipt).metadata();
  const [topRightValue] = await sharp(receipt)
    .extract({ left: width - 1, top: 0, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect({ format, width, height, exif }).toEqual({ format: 'jpeg', width: 1837, height: 2449 });
  expect(topRightValue).toBeLessThan(20);
  expect(receipt.length).toBeLessThanOrEqual(1024 * 1024);
});
