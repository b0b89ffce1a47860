import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/**
 * Writes an upright JPEG copy of the image at `uri`, without metadata, and returns its URI.
 * The long side is at most `maxPixels`. `quality` is between 0 and 1.
 */
export async function convertToJpeg({ uri, maxPixels, quality }) {
  const context = ImageManipulator.manipulate(uri);
  // A decoded photo holds tens of megabytes of native memory until it is released.
  const nativeObjects = [context];

  async function renderImage() {
    const image = await context.renderAsync();
    nativeObjects.push(image);
    return image;
  }

  try {
    let image = await renderImage();
    if (Math.max(image.width, image.height) > maxPixels) {
      context.resize(image.width >= image.height ? { width: maxPixels } : { height: maxPixels });
      image = await renderImage();
    }
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return result.uri;
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}
