import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** Native bitmaps are released explicitly, because garbage collection is too late for them. */
function renderImage(context) {
  return context.renderAsync().finally(() => context.release());
}

/** Decodes the image at `uri` with its EXIF orientation applied. Its JPEGs carry no metadata. */
export async function decodeImage(uri) {
  const image = await renderImage(ImageManipulator.manipulate(uri));
  return {
    width: image.width,
    height: image.height,
    release: () => image.release(),

    async encodeJpeg(size, quality) {
      const resizedImage = await renderImage(ImageManipulator.manipulate(image).resize(size));
      try {
        return (await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
      } finally {
        resizedImage.release();
      }
    },
  };
}
