/** expo-image-manipulator resamples in JavaScript on the web, which blocks the page for seconds. */
export async function decodeImage(uri) {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  return {
    width: bitmap.width,
    height: bitmap.height,
    release: () => bitmap.close(),

    async encodeJpeg({ width, height }, quality) {
      const canvas = new OffscreenCanvas(width, height);
      const context = canvas.getContext('2d');
      // JPEG has no alpha channel, so transparent pixels would turn black.
      context.fillStyle = 'white';
      context.fillRect(0, 0, width, height);
      context.imageSmoothingQuality = 'high';
      context.drawImage(bitmap, 0, 0, width, height);
      return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality }));
    },
  };
}
