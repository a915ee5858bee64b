import type { Entry } from '../entry';
import type { Thread } from '../thread';

export interface ModelEntry extends Pick<
  Entry,
  'id' | 'entryDate' | 'updatedAt' | 'body' | 'moodScore' | 'threadIds'
> {
  photoCount: number;
  /** The value last passed to `saveAnalyses`; null when the entry has changed since. */
  cachedAnalysis: string | null;
}

export type ModelThread = Pick<Thread, 'id' | 'name' | 'description'>;

export interface SerializedAnalysis {
  entryId: string;
  updatedAt: number;
  /** Opaque to the caller. It includes the model version. */
  analysis: string;
}

/** Paged access to all saved entries, so that their bodies are never in memory together. */
export interface ModelJournal {
  threads: readonly ModelThread[];
  entryCount: number;
  /** Calls `visitPage` with each page, newest first, and awaits it before reading the next. */
  scanEntries(visitPage: (entries: readonly ModelEntry[]) => Promise<void>): Promise<void>;
  readEntries(entryIds: readonly string[]): Promise<ModelEntry[]>;
  saveAnalyses(analyses: readonly SerializedAnalysis[]): Promise<void>;
}

export interface ModelRunOptions {
  /** An AbortSignal. The run rejects at its next time slice once `aborted` is true. */
  signal?: { readonly aborted: boolean };
  /** Receives the completed fraction in [0, 1]. */
  onProgress?: (fraction: number) => void;
}

/** The host functions with which the model divides its work into time slices. */
export interface ModelScheduler {
  /** Returns a monotonic time in milliseconds. */
  getTime(): number;
  yieldToEventLoop(): Promise<void>;
}
