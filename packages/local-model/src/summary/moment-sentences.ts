import { countDaysBetween, getDayOfMonth } from '@weft/domain';
import { compact, upperFirst } from 'es-toolkit';

import { isLossCue } from './event-cues';
import type { Moment } from './moments';
import type { MonthFacts } from './month-facts';
import { MAX_LOW_SCORE, MIN_HIGH_SCORE } from './mood-facts';
import { formatCount, formatDay, formatQuotation, type VariantSelector } from './wording';

interface SentenceContext {
  previous: Moment | undefined;
  previousSentence: string;
  isLast: boolean;
  tone: MonthFacts['tone'];
  selectVariant: VariantSelector;
}

const WEEK_DAY_COUNT = 7;
const MIN_MONTH_END_DAY = 26;
const MIN_NEWS_CUE_WEIGHT = 5;
const INTERVAL_PHRASES: Record<number, string> = {
  0: 'That same day',
  1: 'The next day',
  7: 'A week later',
  14: 'A fortnight later',
};
/** A single short clause, to which a trailing date attaches unambiguously. */
const SIMPLE_CLAUSE_PATTERN = /^(?!.*(?:,| (?:and|on|at|to|that|when) ))(?:\S+ ){2,6}\S+$/;

function isLow(moment: Moment | undefined): boolean {
  return (moment?.moodScore ?? MAX_LOW_SCORE) < MAX_LOW_SCORE;
}

/** Returns null when the interval is too long or `previousSentence` starts with one. */
function formatInterval(moment: Moment, { previous, previousSentence }: SentenceContext) {
  // An interval would present an unrelated moment as a sequel to the loss.
  if (!previous || (isLossCue(previous.passage?.cue) && !isLossCue(moment.passage?.cue)))
    return null;
  const dayCount = countDaysBetween(previous.date, moment.date);
  if (dayCount > 1 && /^\w+ \w+ later/.test(previousSentence)) return null;
  return (
    INTERVAL_PHRASES[dayCount] ??
    (dayCount < WEEK_DAY_COUNT ? `${upperFirst(formatCount(dayCount, 'day'))} later` : null)
  );
}

/** Returns a noun phrase for the day's mood. A comparative needs a low `previous` moment. */
function formatDayLabel(moment: Moment, { previous, tone, selectVariant }: SentenceContext) {
  if (moment.kind === 'lowDay') {
    if (isLow(previous)) return 'another hard day';
    return moment.isExtreme && tone !== 'solemn'
      ? selectVariant('the low point', 'your lowest day', 'the hardest day')
      : selectVariant('a hard day', 'a low day', 'a difficult day');
  }
  if (moment.kind !== 'highDay') return null;
  if (tone !== 'open')
    return isLow(previous) ? selectVariant('a better day', 'a lighter day', 'an easier day') : null;
  return moment.isExtreme
    ? selectVariant('your best day', 'the high point', 'the brightest day')
    : selectVariant('one of your best days', 'one of the high points', 'one of your happiest days');
}

function describeLabelledDay(
  { date, passage, theme }: Moment,
  label: string,
  { previousSentence, selectVariant }: SentenceContext,
): string {
  const day = formatDay(date);
  const labelFirst = `${upperFirst(label)} ${/^an?(?:other)? /.test(label) ? 'came on' : 'was'} ${day}`;
  if (!passage) {
    return theme
      ? `${labelFirst}, when you wrote about ${theme.phrase}.`
      : `${upperFirst(day)} was ${label}.`;
  }
  const statement = /^The \d/.test(previousSentence)
    ? labelFirst
    : previousSentence.includes(', when ')
      ? `${upperFirst(day)} was ${label}`
      : selectVariant(labelFirst, `${upperFirst(day)} was ${label}`);
  if (!passage.paraphrase) return `${statement}: ${formatQuotation(passage)}`;
  return `${statement}${statement === labelFirst ? ', when' : ':'} ${passage.paraphrase}.`;
}

function formatTime(moment: Moment, context: SentenceContext): string {
  const day = formatDay(moment.date);
  const interval = formatInterval(moment, context);
  if (interval || !context.previous) return interval ?? `On ${day}`;
  return context.previousSentence.startsWith('Then') ? `Later, on ${day}` : `Then, on ${day}`;
}

function describeParaphrase(moment: Moment, paraphrase: string, context: SentenceContext): string {
  if (context.previous && !formatInterval(moment, context)) {
    if (SIMPLE_CLAUSE_PATTERN.test(paraphrase))
      return `${upperFirst(paraphrase)} on ${formatDay(moment.date)}.`;
    const isMonthEnd = ({ date }: Moment) => getDayOfMonth(date) >= MIN_MONTH_END_DAY;
    if (context.isLast && isMonthEnd(moment) && !isMonthEnd(context.previous))
      return `Near the end of the month, ${paraphrase}.`;
  }
  return `${formatTime(moment, context)}, ${paraphrase}.`;
}

/** Says what kind of moment a quotation records, where its cue and the recorded mood agree. */
function introduceQuotation(moment: Moment, context: SentenceContext): string {
  const { kind, passage, theme, moodScore } = moment;
  const { previous, previousSentence, selectVariant } = context;
  const day = formatDay(moment.date);
  if (kind === 'lossMention') return `You wrote about loss on ${day}:`;
  if (kind === 'highDay') return `Your spirits were up on ${day}:`;
  if (kind === 'first')
    return selectVariant(`${upperFirst(day)} was a milestone:`, `You broke new ground on ${day}:`);
  const cue = passage?.cue;
  const isGoodNews =
    cue?.kind === 'milestone' &&
    cue.weight >= MIN_NEWS_CUE_WEIGHT &&
    (moodScore ?? 0) >= MIN_HIGH_SCORE;
  if (isGoodNews && !previousSentence.includes('welcome news'))
    return selectVariant(
      `There was welcome news on ${day}:`,
      `${upperFirst(day)} brought welcome news:`,
    );
  if (cue?.kind === 'setback' && isLow(moment) && !isLow(previous)) {
    return cue.weight >= MIN_NEWS_CUE_WEIGHT
      ? selectVariant(`${upperFirst(day)} brought hard news:`, `Hard news came on ${day}:`)
      : `${upperFirst(day)} was a hard day:`;
  }
  const time = formatTime(moment, context);
  if (theme?.threadId && !passage?.namesTheme && theme !== previous?.theme)
    return `${time}, you wrote about ${theme.phrase}:`;
  return previousSentence.includes('you wrote') ? `${time}:` : `${time}, you wrote,`;
}

function describeMoment(moment: Moment, context: SentenceContext): string | null {
  const { passage } = moment;
  const label = formatDayLabel(moment, context);
  if (label) return describeLabelledDay(moment, label, context);
  if (!passage) return null;
  return passage.paraphrase
    ? describeParaphrase(moment, passage.paraphrase, context)
    : `${introduceQuotation(moment, context)} ${formatQuotation(passage)}`;
}

/** Returns the sentences of one paragraph. `moments` are ascending by date. */
export function describeMoments(
  moments: readonly Moment[],
  tone: MonthFacts['tone'],
  selectVariant: VariantSelector,
): string[] {
  let previous: Moment | undefined;
  let previousSentence = '';
  return moments.flatMap((moment) => {
    const isLast = moment === moments.at(-1) && !moment.comment;
    const context = { previous, previousSentence, isLast, tone, selectVariant };
    const sentence = describeMoment(moment, context);
    if (!sentence) return [];
    [previous, previousSentence] = [moment, sentence];
    const introduction = moment.passage?.paraphrase
      ? selectVariant('That day you wrote,', 'As you put it,', 'In your own words:')
      : 'Further on, you added,';
    return compact([
      sentence,
      moment.comment && `${introduction} ${formatQuotation(moment.comment)}`,
    ]);
  });
}
