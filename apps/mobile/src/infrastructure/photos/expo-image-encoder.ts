import { type ImageEncoder, ImageDecodingError } from '@weft/domain';
import { toByteArray } from 'base64-js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

export const expoImageEncoder: ImageEncoder = {
  async encodeJpeg(uri, { maxDimension, quality }) {
    const manipulator = ImageManipulator.manipulate(uri);
    const nativeObjects: { release(): void }[] = [manipulator];
    try {
      // Decoding applies the EXIF orientation, so these are the displayed dimensions.
      let image = await manipulator.renderAsync().catch(() => {
        throw new ImageDecodingError('ImageManipulator could not decode the image at uri');
      });
      nativeObjects.push(image);
      if (Math.max(image.width, image.height) > maxDimension) {
        const size =
          image.width >= image.height ? { width: maxDimension } : { height: maxDimension };
        image = await manipulator.resize(size).renderAsync();
        nativeObjects.push(image);
      }
      const { base64, width, height } = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: quality,
        base64: true,
      });
      if (!base64) throw new Error(`saveAsync returned no base64 for a ${width}x${height} image`);
      return { bytes: toByteArray(base64), width, height };
    } finally {
      for (const nativeObject of nativeObjects) nativeObject.release();
    }
  },
};
