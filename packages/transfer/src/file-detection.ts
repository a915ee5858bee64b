import { type Backup, openBackup } from './backup/backup-reader';
import { type ByteSource, createBufferedSource } from './byte-source';
import { readDayOneArchive, readDayOneJson } from './day-one/day-one-reader';
import { readDaylioCsv } from './daylio/daylio-reader';
import { createRefusal } from './file-refusal';
import type { JournalExport } from './journal-export';
import { assertWithinLimit } from './limits';
import { type ProgressReporter, scaleProgress } from './progress-reporter';
import { openZipArchive } from './zip/zip-reader';

const PREFIX_BYTE_COUNT = 16_384;
const ZIP_SIGNATURES = ['PK\x03\x04', 'PK\x05\x06'];

async function readByContent(source: ByteSource, reportProgress: ProgressReporter) {
  const prefix = new TextDecoder().decode(
    await source.readBytes(0, Math.min(PREFIX_BYTE_COUNT, source.byteLength)),
  );
  if (ZIP_SIGNATURES.includes(prefix.slice(0, 4))) {
    const archive = await openZipArchive(source, scaleProgress(reportProgress, 0, 0.2));
    const reportContentProgress = scaleProgress(reportProgress, 0.2, 1);
    return (
      (await openBackup(archive, reportContentProgress)) ??
      readDayOneArchive(archive, reportContentProgress)
    );
  }
  return prefix.trimStart().startsWith('{')
    ? readDayOneJson(source, reportProgress)
    : readDaylioCsv(source, prefix, reportProgress);
}

/** Detects the format of `source` by its content. Rejects with FileRefusedError for a bad file. */
export async function openTransferFile(
  source: ByteSource,
  reportProgress: ProgressReporter,
): Promise<Backup | JournalExport> {
  if (source.byteLength === 0) throw createRefusal('empty', 'byteLength is 0');
  assertWithinLimit('fileByteCount', source.byteLength);
  const file = await readByContent(createBufferedSource(source), reportProgress);
  if (!file) throw createRefusal('foreign', `No format matches the ${source.byteLength} bytes`);
  if (file.format !== 'weft' && file.entries.length + file.skippedRecords.length === 0) {
    throw createRefusal('noEntries', `The ${file.format} export has 0 records`);
  }
  return file;
}
