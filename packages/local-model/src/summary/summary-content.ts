import type { SummaryContent } from '@weft/domain';
import { pick } from 'es-toolkit';

import { describeEvents, describeGrowth } from './event-paragraphs';
import type { MonthFacts } from './month-facts';
import { describeMoods, describeMoodShift } from './mood-paragraph';
import { writeQuestion, writeQuotationsHeading, writeTitle } from './summary-headings';
import { describeThemes } from './theme-paragraph';
import { createVariantSelector, type VariantSelector } from './wording';

const MAX_MERGED_SENTENCE_COUNT = 3;

function writeText(facts: MonthFacts, selectVariant: VariantSelector): string {
  const themes = describeThemes(facts, selectVariant);
  const events = describeEvents(facts, selectVariant);
  const growth = describeGrowth(facts, selectVariant);
  // A death is told before anything else that the month was about.
  const hasDeath = facts.events.some(({ cue }) => cue?.kind === 'death');
  const isBrief = themes.length + events.length <= MAX_MERGED_SENTENCE_COUNT;
  const paragraphs = hasDeath ? [events, themes] : [themes, events];
  const opening = isBrief && !hasDeath ? [paragraphs.flat()] : paragraphs;
  const otherParagraphCount = [...opening, growth].filter(
    (sentences) => sentences.length > 0,
  ).length;
  // The absence of moods is worth a paragraph only when there is little else to say.
  const moods =
    facts.mood.days.length === 0 && otherParagraphCount > 1
      ? []
      : describeMoods(facts, selectVariant);
  return [...opening, moods, growth]
    .filter((sentences) => sentences.length > 0)
    .map((sentences) => sentences.join(' '))
    .join('\n\n');
}

/** Words `facts`. Equal arguments give an equal result. */
export function writeSummary(facts: MonthFacts, variantIndex: number): SummaryContent {
  const selectVariant = createVariantSelector(facts.month, variantIndex);
  const { turn, days } = facts.mood;
  return {
    version: 1,
    title: writeTitle(facts, selectVariant),
    text: writeText(facts, selectVariant),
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
