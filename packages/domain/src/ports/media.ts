export interface JpegOptions {
  /** The longer side is reduced to this many pixels. Smaller images keep their size. */
  maxDimension: number;
  /** Compression quality in [0, 1]. */
  quality: number;
}

export interface EncodedImage {
  bytes: Uint8Array;
  width: number;
  height: number;
}

export class ImageDecodingError extends Error {
  override readonly name = 'ImageDecodingError';
}

export interface ImageEncoder {
  /** Applies the EXIF orientation of the image at `uri` and returns a JPEG without metadata. */
  encodeJpeg(uri: string, options: JpegOptions): Promise<EncodedImage>;
}
