import type { SummaryContent } from '@weft/domain';
import { compact, partition, pick } from 'es-toolkit';

import { isLossCue } from './event-cues';
import { describeGrowth } from './growth-paragraph';
import { describeMoments } from './moment-sentences';
import type { Moment } from './moments';
import type { MonthFacts } from './month-facts';
import { describeMoodShift, describeThemeMoods } from './mood-sentences';
import { writeQuestion, writeQuotationsHeading } from './summary-headings';
import { writeTitle } from './summary-title';
import { describeOtherThemes, describeThemes } from './theme-paragraph';
import { createVariantSelector, type VariantSelector } from './wording';

const MAX_PARAGRAPH_MOMENT_COUNT = 4;

/** Splits `moments` in two where the mood shifted, or in the middle when there are many. */
function splitMoments({ moments, mood }: MonthFacts): Moment[][] {
  const splitIndex = [
    ...compact([mood.dip?.fall, mood.dip?.recovery, mood.turn]).map((turn) =>
      moments.findIndex(({ date }) => date >= turn.date),
    ),
    moments.length > MAX_PARAGRAPH_MOMENT_COUNT ? Math.ceil(moments.length / 2) : 0,
  ].find((index) => index > 0);
  return splitIndex ? [moments.slice(0, splitIndex), moments.slice(splitIndex)] : [moments];
}

/** Returns the sentences of each paragraph: an overview, the moments in date order, then growth. */
function listParagraphs(facts: MonthFacts, selectVariant: VariantSelector): string[][] {
  const describeGroup = (moments: Moment[]) => describeMoments(moments, facts.tone, selectVariant);
  const moods = compact([
    describeMoodShift(facts, selectVariant),
    describeThemeMoods(facts, selectVariant),
  ]);
  const growth = describeGrowth(facts, selectVariant);
  const death = facts.moments.find(({ passage }) => passage?.cue?.kind === 'death');
  if (death) {
    // A death is told before anything else that the month was about.
    const [lossMoments, otherMoments] = partition(
      facts.moments,
      ({ passage, theme }) => isLossCue(passage?.cue) || (theme !== null && theme === death.theme),
    );
    return [
      describeGroup(lossMoments),
      [...describeOtherThemes(facts, death.theme, selectVariant), ...moods],
      describeGroup(otherMoments),
      growth,
    ];
  }
  const themes = describeThemes(facts, selectVariant);
  // Too few moods are worth a sentence only when there is little else to say.
  const overview = facts.mood.level === 'unknown' ? themes : [...themes, ...moods];
  const details = [...splitMoments(facts).map(describeGroup), growth];
  return details.flat().length > 0 ? [overview, ...details] : [themes, moods];
}

/** Words `facts`. Equal arguments give an equal result. */
export function writeSummary(facts: MonthFacts, variantIndex: number): SummaryContent {
  const selectVariant = createVariantSelector(facts.month, variantIndex);
  const { turn, days } = facts.mood;
  return {
    version: 1,
    title: writeTitle(facts, selectVariant),
    text: listParagraphs(facts, selectVariant)
      .filter((sentences) => sentences.length > 0)
      .map((sentences) => sentences.join(' '))
      .join('\n\n'),
    textSource: 'engine',
    question: writeQuestion(facts, selectVariant),
    entryCount: facts.entries.length,
    themes: facts.themes.map((theme) => pick(theme, ['name', 'threadId', 'entryIds'])),
    moodShift: describeMoodShift(facts, selectVariant),
    moodTurn: turn && pick(turn, ['date', 'beforeMean', 'afterMean']),
    moodPoints: days.map((day) => pick(day, ['date', 'meanScore'])),
    quotationsHeading: writeQuotationsHeading(facts, selectVariant),
    quotations: facts.quotations.map(({ entry, quotation, theme, namesTheme }) => ({
      entryId: entry.id,
      date: entry.entryDate,
      text: quotation,
      theme: theme && (namesTheme || theme.threadId) ? pick(theme, ['name', 'threadId']) : null,
    })),
  };
}
