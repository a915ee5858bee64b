import type { LocalDateTime, MoodScore } from '@weft/domain';

/** Dates outside these years are treated as unreadable. */
export const MIN_YEAR = 1583;
export const MAX_YEAR = 2999;

export interface ImportedPhoto {
  id: string;
  /** Reads the original image, which can still have EXIF data. */
  readBytes(): Promise<Uint8Array>;
}

export interface ImportedEntry extends LocalDateTime {
  /** Derived from the source, so every import of this entry has the same id. */
  id: string;
  /** Tells the user where the entry is in the file, such as "Row 12". */
  location: string;
  body: string;
  /** Trimmed and in lower case. */
  moodLabel: string | null;
  /** Null without a moodLabel, and for one that the user has to score. */
  moodScore: MoodScore | null;
  tags: string[];
  photos: ImportedPhoto[];
  /** True when the source has a location, weather or a star, which an entry cannot store. */
  hasUnsupportedMetadata?: boolean;
}

/** Both fields are shown to the user. */
export interface SkippedItem {
  location: string;
  reason: string;
}

/** The content of a file that another journal app exported. */
export interface JournalExport {
  format: 'dayOne' | 'daylio';
  entries: ImportedEntry[];
  /** Records that yield no entry. */
  skippedRecords: SkippedItem[];
  /** Attachments and time zones that are left out of the entries. */
  skippedDetails: SkippedItem[];
}
