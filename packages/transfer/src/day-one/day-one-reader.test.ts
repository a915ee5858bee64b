import { setTimeZoneForSuite } from '@test/support/time-zones';
import { buildDayOneJson, buildZip, createDocument } from '@test/support/transfer-files';
import { chunk } from 'es-toolkit';
import fc from 'fast-check';
import { strFromU8, strToU8 } from 'fflate';

import { openTransferFile } from '../file-detection';
import { convertToPlainText } from './day-one-text';
import { createEntryArrayParser } from './entry-array-parser';

const readFile = (content) => openTransferFile(createDocument(content), async () => {});
const readRecords = (...records) => readFile(buildDayOneJson(records));

setTimeZoneForSuite('America/New_York');

it.each([
  [{ creationDate: '2023-07-01T23:10:00Z', timeZone: 'Europe/Dublin' }, '2023-07-02 00:10 60'],
  [{ creationDate: '2023-01-01T20:00:59Z', timeZone: 'Asia/Kathmandu' }, '2023-01-02 01:45 345'],
  [{ creationDate: '1955-01-10T03:00:30Z', timeZone: 'America/Chicago' }, '1955-01-09 21:00 -360'],
  [{ creationDate: '2023-07-01T02:00:00Z', timeZone: undefined }, '2023-06-30 22:00 -240'],
  [{ creationDate: '2023-01-01T10:18:00Z', isAllDay: true }, '2023-01-01 00:00 0'],
  [{ creationDate: '2023-01-01T10:18:00+0100' }, '2023-01-01 09:18 0'],
  [{ timeZone: 'GMT-0330' }, '2024-03-05 06:00 -210'],
  [{ timeZone: 'America/Los Angeles' }, '2024-03-05 01:30 -480'],
  [{ creationDate: 1_700_000_000 }, '2023-11-14 22:13 0'],
  [{ creationDate: 1_700_000_000_000 }, '2023-11-14 22:13 0'],
])('dates %j as %s', async (record, expectedText) => {
  const [{ entryDate, entryTime, utcOffsetMinutes }] = (await readRecords(record)).entries;
  expect(`${entryDate} ${entryTime} ${utcOffsetMinutes}`).toBe(expectedText);
});

it('reports invalid records and unsupported details, and keeps the rest', async () => {
  const { entries, skippedRecords, skippedDetails } = await readRecords(
    { uuid: 'A', text: undefined },
    { text: { type: 'rich' } },
    { creationDate: 'yesterday' },
    { uuid: 'A' },
    { timeZone: 'Moon/Base', tags: [' a  b ', 7], photos: [null], audios: [{}], videos: 3 },
  );
  expect(entries).toMatchObject([{ body: '' }, { body: 'Entry 4', tags: ['a b'] }]);
  expect(skippedRecords).toEqual([
    { location: 'Entry 2', reason: expect.stringContaining('text') },
    { location: 'Entry 3', reason: expect.stringContaining('date') },
    { location: 'Entry 4 (2024-03-05)', reason: expect.stringContaining('repeats') },
  ]);
  expect(skippedDetails.map(({ reason }) => reason)).toEqual(
    ['A photo', 'time zone', 'audio'].map((text) => expect.stringContaining(text)),
  );
});

it('reads richText only when text is absent', async () => {
  const contents = [{ text: 'One\n' }, { embeddedObjects: [] }, { text: '*Two*' }];
  const richText = JSON.stringify({ contents });
  const { entries } = await readRecords({ richText }, { richText, text: undefined });
  expect(entries.map(({ body }) => body)).toEqual(['Entry 0', 'One\n*Two*']);
});

it('reads each journal of a wrapped archive and resolves photos to its photo directory only', async () => {
  const photos = [
    { identifier: 'P2', md5: 'b2', orderInEntry: 1 },
    { identifier: 'P1', md5: 'a1', type: 'jpeg', orderInEntry: 0 },
    { identifier: 'P3', md5: '../../outside', type: 'jpeg', orderInEntry: 2 },
  ];
  const { entries, skippedDetails } = await readFile(
    buildZip({
      'Export/Home.json': buildDayOneJson([{ photos, text: '![](dayone-moment://P4)' }]),
      'Export/Work.json': `\ufeff${buildDayOneJson([{ uuid: 'B' }])}`,
      'Export/settings.json': '{"theme":[1]}',
      '__MACOSX/Export/._Home.json': '{"entries":[',
      'Export/photos/a1.jpeg': 'first',
      'Export/photos/b2.png': 'second',
      'Export/photos/P4.jpg': 'unlisted',
      'outside.jpeg': 'outside',
    }),
  );
  expect(entries.map(({ body }) => body)).toEqual(['', 'Entry 0']);
  const contents = [];
  for (const { readBytes } of entries[0].photos) contents.push(strFromU8(await readBytes()));
  expect(contents).toEqual(['first', 'second', 'unlisted']);
  expect(skippedDetails).toMatchObject([{ location: 'Home, entry 1 (2024-03-05)' }]);
});

it.each([
  ['# Title\nA **bold *and* plain** word\\.', 'Title\nA bold and plain word.'],
  ['2 * 3 * 4, 5*6*7 and \\*stars\\*', '2 * 3 * 4, 5*6*7 and *stars*'],
  ['\\# one #two C:\\temp', '# one #two C:\\temp'],
  ['[map](https://example\\.org/a\\_b)', 'map (https://example.org/a_b)'],
  ['[a](https://example.org/b_\\(c\\))', 'a (https://example.org/b_(c))'],
  ['**Note:**text, ***both***, s**t and f**k', 'Note:text, both, s**t and f**k'],
  ['It`s John`s `code`', 'It`s John`s code'],
  ['![Mum at sea](dayone-moment://A)\nAfter', 'Mum at sea\nAfter'],
  ['```\n# comment\n*x*\n```', '# comment\n*x*'],
  ['One\n\n![](dayone-moment://A)\n\nTwo', 'One\n\nTwo'],
  ['One\n![](dayone-moment://A)\n\nTwo', 'One\nTwo'],
  ['a![](dayone-moment:/video/A)b![](dayone-moment:/pdfAttachment/B)\\.', 'a b.'],
  ['![](dayone-moment:\\/\\/A)![](dayone-moment:/audio/B)', ''],
])('converts %j to %j', (markdown, expectedText) => {
  expect(convertToPlainText(markdown)).toBe(expectedText);
});

it('returns any text whose punctuation is escaped', () => {
  fc.assert(
    fc.property(fc.string(), (text) => {
      expect(convertToPlainText(text.replace(/[^\w ]/g, '\\$&'))).toBe(text.trim());
    }),
  );
});

it('parses the same elements as JSON.parse at every chunk size', () => {
  const valueArbitrary = fc.jsonValue({ stringUnit: 'grapheme', maxDepth: 3 });
  const entriesArbitrary = fc.array(fc.oneof(valueArbitrary, fc.string()));
  fc.assert(
    fc.property(entriesArbitrary, fc.integer({ min: 1, max: 40 }), (entries, chunkSize) => {
      const document = { entriesList: [1], other: { entries: [2] }, entries, last: 'entries' };
      const json = JSON.stringify(document, null, 1);
      const parser = createEntryArrayParser();
      const elements = chunk([...strToU8(json)], chunkSize).flatMap((bytes) =>
        parser.parseChunk(Uint8Array.from(bytes)),
      );
      expect(elements).toEqual(JSON.parse(json).entries);
      expect(parser.finishDocument()).toEqual({ ...document, entries: [] });
    }),
  );
});

it.each([
  ['truncated', buildDayOneJson([{}, { text: 'secret' }]).slice(0, -4)],
  ['damaged', buildDayOneJson([{ text: 'secret' }]).replace('"secret"', 'secret')],
  ['newerExport', buildDayOneJson([{}], '2.0')],
  ['noEntries', buildDayOneJson([])],
  ['foreign', '{"entries":[{"url":"secret"}]}'],
  ['foreign', buildZip({ 'document.xml': 'secret' })],
])('refuses with %s and does not quote the file (case %#)', async (code, content) => {
  await expect(readFile(content)).rejects.toMatchObject({
    code,
    message: expect.not.stringContaining('secret'),
  });
});
