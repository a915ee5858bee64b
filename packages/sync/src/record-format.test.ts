import { buildEntry } from '@test/support/test-context';
import fc from 'fast-check';
import { readdirSync, readFileSync } from 'node:fs';

import { parseEntry, parseFilePath, parseThread, serializeEntry } from './record-format';

const FIXTURE_DIRECTORY = 'test/fixtures/formats/sync-v1';
const entry = buildEntry();
const encodeRecord = (overrides) =>
  Buffer.from(JSON.stringify({ formatVersion: 1, ...entry, ...overrides }));

it('opens every field of the version 1 fixtures', () => {
  const paths = readdirSync(FIXTURE_DIRECTORY, { recursive: true }).filter((path) =>
    path.endsWith('.json'),
  );
  expect(paths).toHaveLength(3);

  for (const path of paths) {
    const bytes = readFileSync(`${FIXTURE_DIRECTORY}/${path}`);
    const { type, id } = parseFilePath(path);
    const { value, versionVector } = (type === 'entry' ? parseEntry : parseThread)(bytes, id);
    expect({ formatVersion: 1, ...value, versionVector }).toEqual(JSON.parse(bytes));
  }
});

it('round-trips any body', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (body) => {
      expect(parseEntry(serializeEntry({ ...entry, body }), entry.id).value).toEqual({
        ...entry,
        body,
      });
    }),
  );
});

it.each([
  ['truncated JSON', encodeRecord({}).subarray(0, 40), 'corrupt'],
  ['invalid UTF-8', Buffer.from(String(encodeRecord({ body: 'é' })), 'latin1'), 'corrupt'],
  ['another id', encodeRecord({ id: buildEntry().id }), 'corrupt'],
  [
    'a path as photo id',
    encodeRecord({ photos: [{ id: '../file', width: 1, height: 1, createdAt: 0 }] }),
    'corrupt',
  ],
  ['the largest updatedAt', encodeRecord({ updatedAt: Number.MAX_SAFE_INTEGER }), 'corrupt'],
  ['formatVersion 2', encodeRecord({ formatVersion: 2 }), 'newerFormat'],
  ['a byte order mark', Buffer.from(`\ufeff${encodeRecord({})}`), 'valid'],
])('classifies a record with %s', (_description, bytes, expectedStatus) => {
  expect(parseEntry(bytes, entry.id).status).toBe(expectedStatus);
});

it.each([
  'entries/notes.json',
  `entries/${entry.id} (1).json`,
  `entries/../${entry.id}.json`,
  `entries/${entry.id}.jpg`,
  `other/${entry.id}.json`,
])('ignores the path %s', (path) => {
  expect(parseFilePath(path)).toBeNull();
});
