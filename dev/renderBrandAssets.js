// Renders the PNG files in mobile/assets from the SVG files in mobile/assets/brand.
// Run it after editing an SVG: node dev/renderBrandAssets.js
import path from 'node:path';

import sharp from 'sharp';

const ASSETS_DIRECTORY = path.join(import.meta.dirname, '../mobile/assets');

const OUTPUTS = [
  { fileName: 'icon.png', size: 1024, background: 'background.svg', markScale: 1 },
  // Android masks an adaptive icon down to a circle of 61% of its width.
  { fileName: 'adaptive-icon.png', size: 1024, markScale: 0.75 },
  { fileName: 'splash-icon.png', size: 512, markScale: 1 },
  { fileName: 'emblem.png', size: 240, background: 'disc.svg', markScale: 0.9 },
  { fileName: 'favicon.png', size: 64, background: 'disc.svg', markScale: 1 },
];

function loadSvg(fileName, size) {
  return sharp(path.join(ASSETS_DIRECTORY, 'brand', fileName)).resize(size, size);
}

function createTransparentCanvas(size) {
  return sharp({ create: { width: size, height: size, channels: 4, background: 'transparent' } });
}

for (const { fileName, size, background, markScale } of OUTPUTS) {
  const canvas = background ? loadSvg(background, size) : createTransparentCanvas(size);
  const mark = await loadSvg('mark.svg', size * markScale).toBuffer();
  await canvas
    .composite([{ input: mark }])
    .png({ compressionLevel: 9 })
    .toFile(path.join(ASSETS_DIRECTORY, fileName));
}
