// The ZIP container is implemented here because fflate's streaming classes write no ZIP64 records,
// verify no CRC and find the end of a member by searching its data for a signature.
import { noop, sum } from 'es-toolkit';
import { ZipPassThrough } from 'fflate';

export const MAX_UINT16 = 0xffff;
export const MAX_UINT32 = 0xffffffff;
export const ZIP64_EXTRA_FIELD_ID = 1;
export const METHODS = { stored: 0, deflated: 8 };
export const FLAGS = { encrypted: 1, utf8Path: 1 << 11 };

/** Reads a little-endian unsigned integer, exactly up to Number.MAX_SAFE_INTEGER. */
export function readInteger(bytes: Uint8Array, offset: number, width: number): number {
  let value = 0;
  for (let index = width - 1; index >= 0; index--) {
    value = value * 256 + (bytes[offset + index] ?? 0);
  }
  return value;
}

function writeInteger(bytes: Uint8Array, offset: number, value: number): void {
  for (let rest = value, index = offset; rest > 0; rest = Math.floor(rest / 256)) {
    bytes[index++] = rest % 256;
  }
}

/** `widths` lists the byte count of each field that follows the four-byte `signature`, in order. */
function defineStructure<Field extends string>(signature: number, widths: Record<Field, number>) {
  const fieldWidths = Object.values<number>(widths);
  const byteLength = 4 + sum(fieldWidths);
  const fields = (Object.keys(widths) as Field[]).map((name, index) => ({
    name,
    offset: 4 + sum(fieldWidths.slice(0, index)),
  }));
  return {
    byteLength,
    /** An omitted field is 0. */
    encode(values: Partial<Record<Field, number>>): Uint8Array {
      const bytes = new Uint8Array(byteLength);
      writeInteger(bytes, 0, signature);
      for (const { name, offset } of fields) writeInteger(bytes, offset, values[name] ?? 0);
      return bytes;
    },
    /** Returns null unless the whole structure is at `startOffset`. */
    decode(bytes: Uint8Array, startOffset = 0): Record<Field, number> | null {
      if (startOffset < 0 || startOffset + byteLength > bytes.length) return null;
      if (readInteger(bytes, startOffset, 4) !== signature) return null;
      const values = {} as Record<Field, number>;
      for (const { name, offset } of fields) {
        values[name] = readInteger(bytes, startOffset + offset, widths[name]);
      }
      return values;
    },
  };
}

const MEMBER_FIELDS = {
  requiredVersion: 2,
  flags: 2,
  method: 2,
  modifiedTime: 2,
  modifiedDate: 2,
  crc: 4,
  compressedSize: 4,
  size: 4,
  pathLength: 2,
  extraLength: 2,
};

export const LOCAL_HEADER = defineStructure(0x04034b50, MEMBER_FIELDS);
export const CENTRAL_HEADER = defineStructure(0x02014b50, {
  creatorVersion: 2,
  ...MEMBER_FIELDS,
  commentLength: 2,
  diskIndex: 2,
  internalAttributes: 2,
  externalAttributes: 4,
  headerOffset: 4,
});
/** The extra field's id and its data length of 8 take the position of a signature. */
export const ZIP64_OFFSET_FIELD = defineStructure((8 << 16) | ZIP64_EXTRA_FIELD_ID, {
  headerOffset: 8,
});
export const ZIP64_END_RECORD = defineStructure(0x06064b50, {
  remainingLength: 8,
  creatorVersion: 2,
  requiredVersion: 2,
  diskIndex: 4,
  directoryDiskIndex: 4,
  diskMemberCount: 8,
  memberCount: 8,
  directorySize: 8,
  directoryOffset: 8,
});
export const ZIP64_LOCATOR = defineStructure(0x07064b50, {
  diskIndex: 4,
  recordOffset: 8,
  diskCount: 4,
});
export const END_RECORD = defineStructure(0x06054b50, {
  diskIndex: 2,
  directoryDiskIndex: 2,
  diskMemberCount: 2,
  memberCount: 2,
  directorySize: 4,
  directoryOffset: 4,
  commentLength: 2,
});

export function createCrcCalculator() {
  const stream = new ZipPassThrough('');
  stream.ondata = noop;
  return { addBytes: (bytes: Uint8Array) => stream.push(bytes), finishCrc };

  function finishCrc(lastBytes: Uint8Array = new Uint8Array()): number {
    stream.push(lastBytes, true);
    return stream.crc >>> 0;
  }
}
