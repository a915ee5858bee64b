import { z } from 'zod';

import { calendarDateSchema, type CalendarMonth } from '../calendar-date';
import type { ModelEntry, ModelRunOptions, ModelThread } from './model-input';

export const SUMMARY_MIN_ENTRY_COUNT = 3;

export interface SummaryRequest {
  month: CalendarMonth;
  /** The saved entries of `month`, in any order. */
  entries: readonly ModelEntry[];
  previousMonthEntries: readonly ModelEntry[];
  threads: readonly ModelThread[];
  /** Incremented by each regeneration, which selects different wording. */
  variantIndex: number;
}

const meanScoreSchema = z.number().min(1).max(5);

/** `threadId` is null for a subject that the model discovered. */
const themeReferenceSchema = z.object({ name: z.string(), threadId: z.string().nullable() });

/** The stored JSON form of a summary. */
export const summaryContentSchema = z.object({
  version: z.literal(1),
  title: z.string(),
  /** Paragraphs separated by blank lines. */
  text: z.string(),
  /** Whether the bundled engine or the native TextGenerator wrote `title` and `text`. */
  textSource: z.enum(['engine', 'generator']),
  question: z.string(),
  entryCount: z.int(),
  /** The writer's threads first, then discovered subjects. */
  themes: z.array(themeReferenceSchema.extend({ entryIds: z.array(z.string()) })),
  /** One sentence about the month's moods, also when they did not shift or were not recorded. */
  moodShift: z.string(),
  /** Null without a significant shift. `date` is the first day that `afterMean` includes. */
  moodTurn: z
    .object({ date: calendarDateSchema, beforeMean: meanScoreSchema, afterMean: meanScoreSchema })
    .nullable(),
  /** One point per day with a recorded mood, ascending by date. */
  moodPoints: z.array(z.object({ date: calendarDateSchema, meanScore: meanScoreSchema })),
  quotationsHeading: z.string(),
  /** Ascending by date; possibly empty. `text` is verbatim and has no added quotation marks. */
  quotations: z.array(
    z.object({
      entryId: z.string(),
      date: calendarDateSchema,
      text: z.string(),
      theme: themeReferenceSchema.nullable(),
    }),
  ),
});
export type SummaryContent = z.infer<typeof summaryContentSchema>;

export interface SummaryModel {
  summarizeMonth(request: SummaryRequest, options?: ModelRunOptions): Promise<SummaryContent>;
}

export interface TextGenerationRequest {
  /** Constant text that contains no journal content. */
  instructions: string;
  /** The data to which `instructions` apply. */
  prompt: string;
  /** The description of each string field of the result, by field name. */
  fields: Readonly<Record<string, string>>;
  maxOutputTokens: number;
}

/** The operating system's on-device language model. */
export interface TextGenerator {
  /** The result can change while the app runs. */
  isAvailable(): boolean;
  /** Resolves with unvalidated output. Rejects on a refusal or on output that is not JSON. */
  generateObject(request: TextGenerationRequest): Promise<unknown>;
}
