import { strToU8, zipSync } from 'fflate';

export const DAYLIO_HEADER = 'full_date,date,weekday,time,mood,activities,note_title,note';

const toBytes = (content) => (typeof content === 'string' ? strToU8(content) : content);

/** Returns a PickedDocument for text or bytes. */
export function createDocument(content) {
  const bytes = toBytes(content);
  return {
    name: 'file',
    byteLength: bytes.length,
    readBytes: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
    deleteCopy: async () => {},
  };
}

/** `files` maps paths to text or bytes. */
export function buildZip(files, options = {}) {
  const members = Object.entries(files).map(([path, content]) => [path, toBytes(content)]);
  return zipSync(Object.fromEntries(members), options);
}

export function buildDayOneJson(entries, version = '1.0') {
  return JSON.stringify({
    metadata: { version },
    entries: entries.map((entry, index) => ({
      uuid: index.toString(16).toUpperCase().padStart(32, '0'),
      creationDate: '2024-03-05T09:30:00Z',
      timeZone: 'Europe/London',
      text: `Entry ${index}`,
      ...entry,
    })),
  });
}

export const buildDaylioCsv = (rows) => [DAYLIO_HEADER, ...rows].join('\n');
