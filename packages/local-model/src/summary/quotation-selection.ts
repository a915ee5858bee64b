import { getDayOfMonth, type ModelEntry } from '@weft/domain';
import { orderBy, sortBy } from 'es-toolkit';

import type { PassageSelector, RankedPassage } from './passage-selector';
import type { Theme } from './themes';

/** An early and a late passage of one theme, which are also among the quotations. */
export interface Story {
  theme: Theme;
  early: RankedPassage;
  late: RankedPassage;
  /** True when the early entry has a low mood and the late entry a high one. */
  hasImproved: boolean;
}

const MIN_DISCOVERED_STORY_ENTRY_COUNT = 3;
const MIN_STORY_DAY_COUNT = 7;
const MAX_QUOTATION_COUNT = 3;
export const NEUTRAL_SCORE = 3;

export function getMoodOffset({ entry }: RankedPassage): number {
  return (entry.moodScore ?? NEUTRAL_SCORE) - NEUTRAL_SCORE;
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
): RankedPassage[] {
  const quotations = story ? [story.early, story.late] : [];
  while (quotations.length < MAX_QUOTATION_COUNT) {
    // Each further quotation must score higher than the one before.
    const quotation = selectPassage((passage, isEntryUsed) =>
      quotations.some(({ entry }) => entry === passage.entry)
        ? 0
        : passage.quotationScore +
          Math.abs(getMoodOffset(passage)) / 2 -
          Number(isEntryUsed) / 2 -
          1.7 * quotations.length,
    );
    if (!quotation) break;
    quotations.push(quotation);
  }
  return sortBy(quotations, [({ entry }) => entry.entryDate]);
}
