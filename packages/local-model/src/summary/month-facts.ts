import type { CalendarMonth, ModelEntry, SummaryRequest } from '@weft/domain';
import { compact, sortBy } from 'es-toolkit';

import { mapInBatches, type Task } from '../scheduling/task-runner';
import { isLossCue } from './event-cues';
import {
  MAX_EVENT_COUNT,
  type NotableDay,
  selectDay,
  selectEvents,
  selectFollowUp,
  selectGrowth,
  selectLossMention,
  selectQuotations,
  selectStory,
  selectThemeEvents,
  sortByDate,
  type Story,
} from './fact-selection';
import { computeMoodFacts, MAX_LOW_SCORE, type MoodFacts } from './mood-facts';
import { createPassageSelector, type RankedPassage } from './passage-selector';
import { type ScreenedEntry, screenEntry } from './passages';
import { mentionsLoss, mustWithhold } from './sensitive-text';
import { foldText } from './text-patterns';
import { computeThemeFacts, type ThemeFacts } from './themes';

/**
 * `solemn` is a month with a death or a withheld entry, and `restrained` one with illness, low moods
 * or text that cannot be screened. Only an `open` month gets cheerful wording.
 */
type Tone = 'solemn' | 'restrained' | 'open';

/** Every fact refers to the entries that support it. */
export interface MonthFacts extends ThemeFacts {
  month: CalendarMonth;
  /** Ascending by date, as are `events` and `quotations`. */
  entries: ModelEntry[];
  tone: Tone;
  mood: MoodFacts;
  events: RankedPassage[];
  /** A later passage from the entry of one of `events`. */
  followUp: RankedPassage | null;
  /** A mention of a loss that is not among `events`. */
  lossMention: RankedPassage | null;
  lowDay: NotableDay | null;
  highDay: NotableDay | null;
  first: RankedPassage | null;
  insight: RankedPassage | null;
  story: Story | null;
  quotations: RankedPassage[];
}

function getTone(screenedEntries: readonly ScreenedEntry[], { level, turn }: MoodFacts): Tone {
  if (screenedEntries.some((entry) => entry.isWithheld || entry.mentionsLoss)) return 'solemn';
  const endsLow = turn
    ? turn.afterMean < Math.max(turn.beforeMean, MAX_LOW_SCORE)
    : level === 'low';
  // The lowest score can mark an event that no pattern recognises.
  const hasUnresolvedLow = screenedEntries.some(
    ({ entry }) => entry.moodScore === 1 && entry.entryDate >= (turn?.date ?? ''),
  );
  return endsLow ||
    hasUnresolvedLow ||
    level === 'unknown' ||
    screenedEntries.some((entry) => entry.needsRestraint)
    ? 'restrained'
    : 'open';
}

export function* computeMonthFacts(request: SummaryRequest): Task<MonthFacts> {
  const entries = sortBy(request.entries, ['entryDate', 'id']);
  const previousEntries = compact(
    yield* mapInBatches(
      sortBy(request.previousMonthEntries, ['entryDate', 'id']),
      (entry) => !mustWithhold(foldText(entry.body)) && entry,
      1,
    ),
  );
  const threads = request.threads.filter(({ name }) => !mustWithhold(foldText(name)));
  const screenedEntries: ScreenedEntry[] = [];
  for (const entry of entries) screenedEntries.push(yield* screenEntry(entry));
  const mood = yield* computeMoodFacts(entries);
  const tone = getTone(screenedEntries, mood);
  const { themes, newTheme, fadedTheme } = yield* computeThemeFacts(
    screenedEntries,
    previousEntries,
    threads,
  );
  // A subject can fade because someone died, and that is not remarked upon.
  const fadedEntries = previousEntries.filter(({ id }) =>
    fadedTheme?.previousEntryIds.includes(id),
  );
  const lossFlags = yield* mapInBatches(
    fadedEntries,
    ({ body }) => mentionsLoss(foldText(body)),
    1,
  );

  const selectPassage = yield* createPassageSelector(
    screenedEntries.flatMap(({ passages }) => passages),
    themes,
  );
  const events = selectEvents(selectPassage);
  const followUp = selectFollowUp(selectPassage, events);
  const lossMention =
    tone !== 'solemn' || events.some(({ cue }) => isLossCue(cue))
      ? null
      : selectLossMention(selectPassage);
  yield;
  const insight = selectGrowth(selectPassage, 'insight');
  const lowDay = selectDay(selectPassage, mood.lowestDays, events);
  const highDay = selectDay(selectPassage, mood.highestDays, events);
  const first = selectGrowth(selectPassage, 'first');
  const selectedPassages = compact([
    ...events,
    lossMention,
    lowDay?.passage,
    highDay?.passage,
    first,
    insight,
  ]);
  const themeEvents = selectThemeEvents(
    selectPassage,
    themes,
    selectedPassages,
    tone === 'solemn' ? 0 : MAX_EVENT_COUNT - events.length,
  );
  yield;
  const story = selectStory(selectPassage, themes, entries);
  return {
    month: request.month,
    entries,
    tone,
    mood,
    themes,
    newTheme,
    fadedTheme: tone === 'solemn' || lossFlags.includes(true) ? null : fadedTheme,
    events: sortByDate([...events, ...themeEvents]),
    followUp,
    lossMention,
    lowDay,
    highDay,
    first,
    insight,
    story,
    quotations: selectQuotations(selectPassage, story, highDay),
  };
}
