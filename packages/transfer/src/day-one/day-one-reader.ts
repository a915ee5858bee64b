import { sumBy } from 'es-toolkit';
import { z } from 'zod';

import { type ByteSource, type ChunkConsumer, streamBytes } from '../byte-source';
import { createRefusal } from '../file-refusal';
import type { JournalExport } from '../journal-export';
import { assertWithinLimit } from '../limits';
import type { ProgressReporter } from '../progress-reporter';
import { getDirectoryPrefix, type ZipArchive } from '../zip/zip-reader';
import { convertDayOneRecord, type PhotoFinder } from './day-one-entry';
import { createEntryArrayParser } from './entry-array-parser';

const SUPPORTED_MAJOR_VERSION = 1;

const envelopeSchema = z.object({ metadata: z.object({ version: z.string().or(z.number()) }) });

interface JournalFile {
  name: string;
  byteLength: number;
  streamContent(consumeChunk: ChunkConsumer): Promise<void>;
  findPhoto: PhotoFinder;
}

const removeExtension = (path: string) => path.replace(/\.[^./]*$/, '');

/** Returns null unless a file has an `entries` array, with Day One's metadata or a valid entry. */
async function readJournalFiles(
  files: readonly JournalFile[],
  reportProgress: ProgressReporter,
): Promise<JournalExport | null> {
  const totalByteCount = sumBy(files, ({ byteLength }) => byteLength);
  assertWithinLimit('jsonByteCount', totalByteCount);
  const result: JournalExport = {
    format: 'dayOne',
    entries: [],
    skippedRecords: [],
    skippedDetails: [],
  };
  const entryIds = new Set<string>();
  let readByteCount = 0;
  let hasMetadata = false;

  function addRecord(json: unknown, position: string, findPhoto: PhotoFinder) {
    assertWithinLimit('entryCount', result.entries.length + result.skippedRecords.length + 1);
    const { entry, reasons } = convertDayOneRecord(json, position, findPhoto);
    const location = entry?.location ?? position;
    if (!entry || entryIds.has(entry.id)) {
      const reason = entry ? 'It repeats an earlier entry in this export.' : reasons.join(' ');
      result.skippedRecords.push({ location, reason });
      return;
    }
    entryIds.add(entry.id);
    result.entries.push(entry);
    for (const reason of reasons) result.skippedDetails.push({ location, reason });
  }

  for (const { name, streamContent, findPhoto } of files) {
    const parser = createEntryArrayParser();
    const positionPrefix = files.length > 1 ? `${name}, entry` : 'Entry';
    let recordCount = 0;
    await streamContent(async (chunk) => {
      for (const json of parser.parseChunk(chunk)) {
        addRecord(json, `${positionPrefix} ${++recordCount}`, findPhoto);
        await reportProgress(readByteCount / totalByteCount);
      }
      await reportProgress((readByteCount += chunk.length) / totalByteCount);
    });
    const { data: envelope } = envelopeSchema.safeParse(parser.finishDocument());
    const majorVersion = parseInt(String(envelope?.metadata.version));
    if (majorVersion > SUPPORTED_MAJOR_VERSION) {
      throw createRefusal('newerExport', `metadata.version has major version ${majorVersion}`);
    }
    hasMetadata ||= envelope !== undefined;
  }
  return hasMetadata || result.entries.length > 0 ? result : null;
}

export function readDayOneJson(source: ByteSource, reportProgress: ProgressReporter) {
  const file: JournalFile = {
    name: '',
    byteLength: source.byteLength,
    streamContent: (consumeChunk) => streamBytes(source, consumeChunk),
    findPhoto: () => undefined,
  };
  return readJournalFiles([file], reportProgress);
}

/** Reads every journal of `archive`. A photo resolves only to a member beside its JSON file. */
export function readDayOneArchive(archive: ZipArchive, reportProgress: ProgressReporter) {
  const membersByStem = new Map(
    archive.members.map((member) => [removeExtension(member.path).toLowerCase(), member]),
  );
  const files = archive.members
    .filter(({ path }) => /\.json$/i.test(path))
    .map((member): JournalFile => {
      const directoryPrefix = getDirectoryPrefix(member.path);
      return {
        name: removeExtension(member.path.slice(directoryPrefix.length)),
        byteLength: member.size,
        streamContent: (consumeChunk) => archive.streamMember(member, consumeChunk),
        findPhoto(fileStem) {
          const photo = membersByStem.get(`${directoryPrefix}photos/${fileStem}`.toLowerCase());
          return photo && { byteLength: photo.size, readBytes: () => archive.readMember(photo) };
        },
      };
    });
  return readJournalFiles(files, reportProgress);
}
