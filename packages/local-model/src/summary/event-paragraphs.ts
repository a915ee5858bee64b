import { countDaysBetween } from '@weft/domain';
import { compact, upperFirst } from 'es-toolkit';

import { isLossCue } from './event-cues';
import type { Story } from './fact-selection';
import type { MonthFacts } from './month-facts';
import type { RankedPassage } from './passage-selector';
import { formatCount, formatDay, formatQuotation, type VariantSelector } from './wording';

const MAX_RELATIVE_DAY_COUNT = 7;

/** The second event is dated relative to the first, so that three sentences do not start alike. */
function formatEventTime(
  events: readonly RankedPassage[],
  { entry, cue }: RankedPassage,
  index: number,
): string {
  const previousDate = events[index - 1]?.entry.entryDate;
  const day = formatDay(entry.entryDate);
  if (previousDate === undefined) return `On ${day}`;
  const dayCount = countDaysBetween(previousDate, entry.entryDate);
  if (dayCount === 0) return 'That same day';
  if (isLossCue(events[index - 1]?.cue) && !isLossCue(cue)) return `Amid all this, on ${day}`;
  if (index > 1) return `And on ${day}`;
  if (dayCount === 1) return 'The next day';
  if (dayCount === MAX_RELATIVE_DAY_COUNT) return 'A week later';
  return dayCount < MAX_RELATIVE_DAY_COUNT
    ? `${upperFirst(formatCount(dayCount, 'day'))} later`
    : `Then, on ${day}`;
}

/** Returns the sentences that tell the month's events in order. */
export function describeEvents(
  { events, followUp, lossMention }: MonthFacts,
  selectVariant: VariantSelector,
): string[] {
  const describeEvent = (event: RankedPassage, index: number) => {
    const time = formatEventTime(events, event, index);
    if (event.paraphrase) return `${time}, ${event.paraphrase}.`;
    const introduction = [
      selectVariant('you wrote,', 'your entry reads,', 'you set this down:'),
      selectVariant('your entry reads,', 'you wrote,', 'you wrote,'),
    ][index];
    return `${time}${introduction ? `, ${introduction}` : ':'} ${formatQuotation(event)}`;
  };
  const sentences = events.flatMap((event, index) =>
    compact([
      describeEvent(event, index),
      followUp?.entry === event.entry &&
        `${selectVariant('You had a lot to say that day, including this:', 'Later in that entry came this:', 'Further down the page, you added,')} ${formatQuotation(followUp)}`,
    ]),
  );
  if (!lossMention) return sentences;
  const day = formatDay(lossMention.entry.entryDate);
  const introduction = selectVariant(
    `Loss was in these pages too. On ${day} you wrote,`,
    `You also wrote about loss, on ${day}:`,
  );
  return [...sentences, `${introduction} ${formatQuotation(lossMention)}`];
}

function describeFirst(first: RankedPassage, selectVariant: VariantSelector): string {
  const day = formatDay(first.entry.entryDate);
  const introduction = selectVariant(
    `There was something new on ${day}:`,
    `${upperFirst(day)} is a date to mark:`,
    `You broke new ground on ${day}:`,
    `${upperFirst(day)} was a milestone:`,
    `${upperFirst(day)} brought something new:`,
  );
  return `${introduction} ${first.paraphrase ? `${first.paraphrase}.` : formatQuotation(first)}`;
}

function describeInsight(insight: RankedPassage, selectVariant: VariantSelector): string {
  const day = formatDay(insight.entry.entryDate);
  const introduction = selectVariant(
    `On ${day} you put something into words:`,
    `You noticed something on ${day}:`,
    `A line from ${day} bears reading again:`,
    `By ${day} you could write,`,
  );
  return `${introduction} ${formatQuotation(insight)}`;
}

function describeProgress({ theme, early, late }: Story, selectVariant: VariantSelector): string {
  const [earlyDay, lateDay] = [formatDay(early.entry.entryDate), formatDay(late.entry.entryDate)];
  return selectVariant(
    `What you wrote about ${theme.phrase} on ${lateDay} is a long way from what you wrote on ${earlyDay}.`,
    `By ${lateDay} you were writing about ${theme.phrase} in a different mood from ${earlyDay}.`,
    `With ${theme.phrase}, ${lateDay} reads very differently from ${earlyDay}.`,
  );
}

/** Returns the sentences about firsts, realisations and progress; none when the entries show none. */
export function describeGrowth(
  { first, insight, story, tone }: MonthFacts,
  selectVariant: VariantSelector,
): string[] {
  const sentences = compact([
    first && describeFirst(first, selectVariant),
    insight && describeInsight(insight, selectVariant),
  ]);
  if (first && insight)
    return insight.entry.entryDate < first.entry.entryDate ? sentences.reverse() : sentences;
  return story?.hasImproved && tone !== 'solemn'
    ? [...sentences, describeProgress(story, selectVariant)]
    : sentences;
}
