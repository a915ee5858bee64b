import type { CalendarMonth } from '../calendar-date';
import type { ModelEntry, ModelRunOptions, ModelThread } from './model-input';

export const SUMMARY_MIN_ENTRY_COUNT = 3;

export interface SummaryRequest {
  month: CalendarMonth;
  entries: readonly ModelEntry[];
  previousMonthEntries: readonly ModelEntry[];
  threads: readonly ModelThread[];
  /** Incremented by each regeneration, which selects different wording. */
  variantIndex: number;
}

export interface SummaryContent {
  title: string;
  /** Paragraphs separated by blank lines. */
  text: string;
  question: string;
  themes: { name: string; threadId: string | null; entryIds: string[] }[];
  moodShift: string;
  quotations: { entryId: string; text: string }[];
}

export interface SummaryModel {
  summarizeMonth(request: SummaryRequest, options?: ModelRunOptions): Promise<SummaryContent>;
}
