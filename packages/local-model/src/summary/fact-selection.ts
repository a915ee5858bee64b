import { getDayOfMonth, type ModelEntry } from '@weft/domain';
import { compact, orderBy, sortBy } from 'es-toolkit';

import type { CueKind } from './event-cues';
import type { MoodDay } from './mood-facts';
import type { PassageSelector, RankedPassage } from './passage-selector';
import { mentionsLoss } from './sensitive-text';
import type { Theme } from './themes';

export interface NotableDay extends MoodDay {
  /** False when another day has the same mean mood. */
  isUnique: boolean;
  /** Null when the day has nothing more to quote. */
  passage: RankedPassage | null;
}

/** An early and a late passage of one theme, which are also among the quotations. */
export interface Story {
  theme: Theme;
  early: RankedPassage;
  late: RankedPassage;
  /** True when the early entry has a low mood and the late entry a high one. */
  hasImproved: boolean;
}

export const MAX_EVENT_COUNT = 3;
const MIN_EVENT_SCORE = 4;
const LONG_ENTRY_EVENT_SCORE = 5;
const MIN_TOPIC_SCORE = 2;
const MIN_LOW_DAY_PARAPHRASE_LENGTH = 45;
const MIN_FOLLOW_UP_SCORE = 4.5;
const MIN_DISCOVERED_STORY_ENTRY_COUNT = 3;
const MIN_STORY_DAY_COUNT = 7;
const MAX_QUOTATION_COUNT = 3;
const NEUTRAL_SCORE = 3;
const EVENT_VALENCE: Partial<Record<CueKind, number>> = {
  death: 0,
  loss: 0,
  health: -1,
  setback: -1,
  change: 0,
  milestone: 1,
};

function getMoodOffset({ entry }: RankedPassage): number {
  return (entry.moodScore ?? NEUTRAL_SCORE) - NEUTRAL_SCORE;
}

export function sortByDate(passages: readonly RankedPassage[]): RankedPassage[] {
  return sortBy(passages, [({ entry }) => entry.entryDate]);
}

/** The recorded mood corroborates a cue: "broke up" on a happy day is probably the school term. */
function scoreEvent(passage: RankedPassage): number {
  const valence = passage.cue ? EVENT_VALENCE[passage.cue.kind] : undefined;
  if (!passage.cue || valence === undefined) {
    return passage.isLongEntry && passage.topicScore > MIN_TOPIC_SCORE
      ? LONG_ENTRY_EVENT_SCORE + passage.topicScore / 10
      : 0;
  }
  const moodOffset = getMoodOffset(passage);
  const score =
    passage.cue.weight + 1.5 * (valence === 0 ? Math.abs(moodOffset) : valence * moodOffset);
  return score >= MIN_EVENT_SCORE ? score + passage.topicScore / 10 : 0;
}

export function selectEvents(selectPassage: PassageSelector): RankedPassage[] {
  return compact(
    Array.from({ length: MAX_EVENT_COUNT }, () =>
      selectPassage((passage, isEntryUsed) => (isEntryUsed ? 0 : scoreEvent(passage))),
    ),
  );
}

/** Returns a reflective sentence from late in a long entry whose event is among `events`. */
export function selectFollowUp(
  selectPassage: PassageSelector,
  events: readonly RankedPassage[],
): RankedPassage | null {
  return selectPassage(({ entry, start, isLongEntry, quotationScore }) =>
    isLongEntry && events.some((event) => event.entry === entry && event.start < start)
      ? quotationScore + (2 * start) / entry.body.length - MIN_FOLLOW_UP_SCORE
      : 0,
  );
}

export function selectLossMention(selectPassage: PassageSelector): RankedPassage | null {
  return selectPassage((passage, isEntryUsed) =>
    !isEntryUsed && getMoodOffset(passage) < 0 && mentionsLoss(passage.foldedText)
      ? passage.quotationScore + 1
      : 0,
  );
}

export function selectDay(
  selectPassage: PassageSelector,
  days: readonly MoodDay[],
  events: readonly RankedPassage[],
): NotableDay | null {
  const [firstDay] = days;
  if (!firstDay) return null;
  const direction = Math.sign(firstDay.meanScore - NEUTRAL_SCORE);
  const findDay = ({ entry }: RankedPassage) => days.find(({ date }) => date === entry.entryDate);
  const isEligible = (candidate: RankedPassage) =>
    getMoodOffset(candidate) * direction > 0 && findDay(candidate);
  const topic = selectPassage((candidate, isEntryUsed) =>
    !isEntryUsed && isEligible(candidate) ? candidate.topicScore - MIN_TOPIC_SCORE : 0,
  );
  // A day whose event has been told is represented by another of its sentences.
  const comment = topic
    ? null
    : selectPassage((candidate) => (isEligible(candidate) ? candidate.quotationScore - 1 : 0));
  const selected = topic ?? comment;
  // A short paraphrase of a low day tends to leave out what went wrong.
  const isQuoted =
    !topic || (direction < 0 && (topic.paraphrase?.length ?? 0) < MIN_LOW_DAY_PARAPHRASE_LENGTH);
  const passage = selected && isQuoted ? { ...selected, paraphrase: null } : selected;
  const day = compact(compact([passage, ...events]).map(findDay))[0] ?? firstDay;
  return { ...day, isUnique: days.length === 1, passage };
}

export function selectGrowth(selectPassage: PassageSelector, kind: CueKind): RankedPassage | null {
  return selectPassage((passage, isEntryUsed) => {
    const moodOffset = getMoodOffset(passage);
    if (passage.cue?.kind !== kind || moodOffset < 0 || (isEntryUsed && kind === 'first')) return 0;
    if (/^(?:he|she|they) /.test(passage.foldedText)) return 0;
    const score = kind === 'first' ? passage.topicScore : passage.quotationScore;
    return score > 0 && !mentionsLoss(passage.foldedText) ? score + moodOffset : 0;
  });
}

/** Returns one event for each leading theme that none of `selectedPassages` belongs to. */
export function selectThemeEvents(
  selectPassage: PassageSelector,
  themes: readonly Theme[],
  selectedPassages: readonly RankedPassage[],
  maxCount: number,
): RankedPassage[] {
  const events: RankedPassage[] = [];
  for (const theme of themes) {
    if (events.length >= maxCount || selectedPassages.some((passage) => passage.theme === theme))
      continue;
    const allowsQuotation = selectedPassages.length + events.length < 2;
    const event = selectPassage((passage, isEntryUsed) =>
      !isEntryUsed &&
      passage.theme === theme &&
      (allowsQuotation || passage.paraphrase !== null) &&
      passage.sentenceIndex === 0
        ? passage.topicScore - MIN_TOPIC_SCORE + Math.abs(getMoodOffset(passage))
        : 0,
    );
    if (event) events.push(event);
  }
  return events;
}

/** Prefers the theme whose mood rose most from its first entry to its last. */
export function selectStory(
  selectPassage: PassageSelector,
  themes: readonly Theme[],
  entries: readonly ModelEntry[],
): Story | null {
  const spans = themes.flatMap((theme) => {
    const themeEntries = entries.filter(({ id }) => theme.entryIds.includes(id));
    const [first, last] = [themeEntries[0], themeEntries.at(-1)];
    const isMinor =
      theme.threadId === null && themeEntries.length < MIN_DISCOVERED_STORY_ENTRY_COUNT;
    if (!first || !last || isMinor) return [];
    const [startDay, endDay] = [getDayOfMonth(first.entryDate), getDayOfMonth(last.entryDate)];
    const moodChange = (last.moodScore ?? NEUTRAL_SCORE) - (first.moodScore ?? NEUTRAL_SCORE);
    return endDay - startDay < MIN_STORY_DAY_COUNT
      ? []
      : { theme, startDay, endDay, score: moodChange + themeEntries.length / 2 };
  });
  for (const { theme, startDay, endDay } of orderBy(spans, ['score'], ['desc'])) {
    const selectNear = (day: number) =>
      selectPassage((passage) => {
        const distance =
          Math.abs(getDayOfMonth(passage.entry.entryDate) - day) / (endDay - startDay);
        return passage.theme === theme && distance < 1 / 3
          ? passage.quotationScore + Number(passage.namesTheme) - 5 * distance
          : 0;
      });
    const early = selectNear(startDay);
    const late = early && selectNear(endDay);
    if (early && late)
      return {
        theme,
        early,
        late,
        hasImproved: getMoodOffset(early) < 0 && getMoodOffset(late) > 0,
      };
  }
  return null;
}

export function selectQuotations(
  selectPassage: PassageSelector,
  story: Story | null,
  highDay: NotableDay | null,
): RankedPassage[] {
  const quotations = story ? [story.early, story.late] : [];
  while (quotations.length < MAX_QUOTATION_COUNT) {
    // Each further quotation must score higher than the one before.
    const quotation = selectPassage((passage, isEntryUsed) =>
      quotations.some(({ entry }) => entry === passage.entry)
        ? 0
        : passage.quotationScore +
          Math.abs(getMoodOffset(passage)) / 2 -
          Number(isEntryUsed) / 2 +
          1.5 * Number(passage.entry === highDay?.passage?.entry) -
          1.7 * quotations.length,
    );
    if (!quotation) break;
    quotations.push(quotation);
  }
  return sortByDate(quotations);
}
