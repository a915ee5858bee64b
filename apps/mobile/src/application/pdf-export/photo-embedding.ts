import { getPhotoPath, ImageDecodingError, type JpegOptions } from '@weft/domain';
import { fromByteArray } from 'base64-js';

import type { AppContext } from '../app-context';

/** The document would exceed MAX_HTML_BYTE_COUNT. */
export class DocumentTooLargeError extends Error {
  override readonly name = 'DocumentTooLargeError';
}

/** Largest first. 1,400 pixels across the text column are about 300 per inch. */
const ENCODINGS: readonly JpegOptions[] = [
  { maxDimension: 1400, quality: 0.75 },
  { maxDimension: 1000, quality: 0.7 },
  { maxDimension: 760, quality: 0.65 },
  { maxDimension: 560, quality: 0.6 },
  { maxDimension: 400, quality: 0.5 },
];
/** The Base64 length of a typical photo, per squared maxDimension. */
const TYPICAL_LENGTH_RATIO = 0.16;
/** An upper bound for the markup around one photo. */
const MARKUP_BYTE_COUNT = 200;

/** Returns a data URI of at most `maxLength`, or null when the file is missing or unreadable. */
async function encodePhoto(
  { fileStore, imageEncoder }: AppContext,
  photoId: string,
  maxLength: number,
): Promise<string | null> {
  const path = getPhotoPath(photoId);
  if (!(await fileStore.hasFile(path))) return null;
  const uri = await fileStore.getUri(path);
  try {
    for (const options of ENCODINGS) {
      if (options.maxDimension ** 2 * TYPICAL_LENGTH_RATIO > maxLength) continue;
      const { bytes } = await imageEncoder.encodeJpeg(uri, options);
      const dataUri = `data:image/jpeg;base64,${fromByteArray(bytes)}`;
      if (dataUri.length <= maxLength) return dataUri;
    }
  } catch (error) {
    if (error instanceof ImageDecodingError) return null;
    throw error;
  }
  throw new DocumentTooLargeError(`Photo ${photoId} does not fit in maxLength ${maxLength}`);
}

interface EmbeddingOptions {
  maxByteCount: number;
  /** Called before each photo. Throwing stops the embedding. */
  onPhoto(photoIndex: number): void;
}

/** Returns data URIs by photo id. Each photo gets an equal share of the bytes that remain. */
export async function embedPhotos(
  context: AppContext,
  photoIds: readonly string[],
  { maxByteCount, onPhoto }: EmbeddingOptions,
): Promise<Map<string, string>> {
  const dataUris = new Map<string, string>();
  let remainingByteCount = maxByteCount - photoIds.length * MARKUP_BYTE_COUNT;
  for (const [index, photoId] of photoIds.entries()) {
    onPhoto(index);
    const maxLength = Math.floor(remainingByteCount / (photoIds.length - index));
    const dataUri = await encodePhoto(context, photoId, maxLength);
    if (dataUri === null) continue;
    dataUris.set(photoId, dataUri);
    remainingByteCount -= dataUri.length;
  }
  return dataUris;
}
