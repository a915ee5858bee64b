/** Shown to the user. */
const EXPLANATIONS = {
  empty: 'This file is empty. Export it again and choose the new copy.',
  foreign:
    'This isn’t a Weft backup, a Day One export (ZIP or JSON) or a Daylio export (CSV). Check that you chose the right file.',
  truncated:
    'This file is incomplete: its end is missing. Let it finish downloading, or export it again.',
  damaged: 'This file is damaged: part of it can’t be read. Try another copy, or export it again.',
  checksumMismatch:
    'This file is damaged: part of it no longer matches its checksum. Try another copy.',
  missingMember: 'This backup is incomplete: some of its files are missing. Try another copy.',
  newerBackup: 'This backup was made by a newer version of Weft. Update Weft, then try again.',
  newerExport:
    'This export uses a newer Day One format than Weft can read. Update Weft, then try again.',
  encrypted: 'This ZIP file is protected by a password. Unzip it, then zip it again without one.',
  unsupportedCompression:
    'This ZIP file uses a kind of compression that Weft can’t read. Unzip it, then zip it again with the standard settings.',
  severalBackups: 'This ZIP file holds more than one backup. Restore them one at a time.',
  encoding: 'This file isn’t saved as UTF-8 text. Save it again as “CSV UTF-8”.',
  noEntries: 'This export has no entries in it.',
};

type RefusalCode =
  keyof typeof EXPLANATIONS | 'ambiguousDate' | 'invalidHeader' | 'invalidQuotes' | 'limitExceeded';

/** An expected rejection of a file. `message` is technical, and `explanation` is for the user. */
export class FileRefusedError extends Error {
  override readonly name = 'FileRefusedError';

  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly explanation: string,
  ) {
    super(message);
  }
}

export function createRefusal(code: keyof typeof EXPLANATIONS, message: string): FileRefusedError {
  return new FileRefusedError(code, message, EXPLANATIONS[code]);
}
