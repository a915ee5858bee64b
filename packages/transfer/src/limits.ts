import { FileRefusedError } from './file-refusal';

const MB = 1_000_000;
const GB = 1_000 * MB;

export const MAX_IMPORTED_PHOTO_BYTE_COUNT = 100 * MB;

const LIMITS = {
  fileByteCount: [64 * GB, 'files of up to 64 GB'],
  expandedByteCount: [128 * GB, 'ZIP files that unpack to 128 GB or less'],
  memberCount: [1_000_000, 'ZIP files that hold up to 1,000,000 files'],
  memberByteCount: [200 * MB, 'up to 200 MB for a single item in a ZIP file'],
  entryCount: [250_000, 'up to 250,000 entries in one file'],
  jsonByteCount: [1 * GB, 'up to 1 GB of text in one file'],
  jsonValueByteCount: [20 * MB, 'up to 20 MB of text in one entry'],
  csvByteCount: [128 * MB, 'CSV files of up to 128 MB'],
  csvRowCount: [1_100_000, 'CSV files of up to 1,100,000 rows'],
} satisfies Record<string, [maximum: number, description: string]>;

type LimitName = keyof typeof LIMITS;

export const getLimit = (name: LimitName) => LIMITS[name][0];

export function assertWithinLimit(name: LimitName, value: number): void {
  const [maximum, description] = LIMITS[name];
  if (value <= maximum) return;
  throw new FileRefusedError(
    'limitExceeded',
    `${name} must be at most ${maximum}, received ${value}`,
    `This is too large. Weft can handle ${description}.`,
  );
}
