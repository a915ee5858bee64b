import { addCalendarMonths } from '@weft/domain';
import { upperFirst } from 'es-toolkit';

import type { MonthFacts } from './month-facts';
import { MAX_LOW_SCORE, MIN_HIGH_SCORE } from './mood-facts';
import { listRecurringThemes } from './theme-paragraph';
import { formatDay, formatMonthName, type VariantSelector } from './wording';

const MAX_TITLE_SUBJECT_LENGTH = 34;

function formatTitleSubject(facts: MonthFacts): string | null {
  const names = listRecurringThemes(facts)
    .slice(0, 2)
    .map(({ name, phrase }) => (phrase.endsWith(`${name} thread`) ? name : phrase));
  const [mainName = ''] = names;
  const candidates = names.some((name) => name.includes(' and '))
    ? [mainName]
    : [names.join(' and '), mainName];
  return (
    candidates.find((subject) => subject !== '' && subject.length <= MAX_TITLE_SUBJECT_LENGTH) ??
    null
  );
}

export function writeTitle(facts: MonthFacts, selectVariant: VariantSelector): string {
  const { tone, mood } = facts;
  const monthName = formatMonthName(facts.month);
  const subject = formatTitleSubject(facts);
  const { turn } = mood;
  if (
    tone === 'open' &&
    turn &&
    turn.beforeMean < MAX_LOW_SCORE &&
    turn.afterMean >= MIN_HIGH_SCORE
  ) {
    return selectVariant(
      'A hard start, a brighter finish',
      'The month that turned',
      'Lighter by the end',
      'Down, and then up again',
    );
  }
  if (tone !== 'open' && mood.level === 'low') {
    return selectVariant(
      'A lot to carry',
      `Getting through ${monthName}`,
      'A month that asked a lot',
      `The weight of ${monthName}`,
      'Some hard days',
    );
  }
  if (tone === 'solemn' || subject === null) {
    return selectVariant(
      `What ${monthName} held`,
      `${monthName}, as you kept it`,
      `Days from ${monthName}`,
      `${monthName}, as it came`,
      `Pages from ${monthName}`,
    );
  }
  if (tone === 'restrained') {
    return selectVariant(
      `Thinking about ${subject}`,
      `${upperFirst(subject).replace(' and ', ', ')} and the rest of ${monthName}`,
      `${upperFirst(subject)} on your mind`,
    );
  }
  if (mood.level === 'high') {
    return selectVariant(
      `${upperFirst(subject).replace(' and ', ', ')} and some good days`,
      `A good ${monthName}`,
      upperFirst(subject),
      `${monthName}, with ${subject}`,
    );
  }
  return selectVariant(
    upperFirst(subject),
    `${upperFirst(subject).replace(' and ', ', ')} and the days between`,
    `${monthName}, with ${subject}`,
    `${upperFirst(subject)}, among other things`,
    `Notes on ${subject}`,
  );
}

export function writeQuestion(facts: MonthFacts, selectVariant: VariantSelector): string {
  const { tone, mood, highDay, insight, fadedTheme, story } = facts;
  const monthName = formatMonthName(facts.month);
  const nextName = formatMonthName(addCalendarMonths(facts.month, 1));
  const hasFallen = mood.turn !== null && mood.turn.afterMean < MAX_LOW_SCORE;
  if (mood.level === 'low' || hasFallen || (tone === 'solemn' && mood.level === 'mixed')) {
    return selectVariant(
      'What, or who, helped on the hardest days, even a little?',
      `What would you say to a friend who had lived your ${monthName}?`,
      `What do you need most as ${nextName} begins?`,
      `Who would you like to have near you in ${nextName}?`,
    );
  }
  const generalQuestions = [
    `What do you remember of ${monthName} that you didn’t write down?`,
    `Which day of ${monthName} has stayed with you?`,
    `What from ${monthName} would you like to remember a year from now?`,
    `Who mattered most to you in ${monthName}?`,
    `What surprises you, reading ${monthName} back?`,
  ] as const;
  if (tone === 'solemn') return selectVariant(...generalQuestions);
  if (mood.turn) {
    const day = formatDay(mood.turn.date);
    return selectVariant(
      `What changed around ${day}?`,
      `What do you know now that you didn’t before ${day}?`,
      `Looking back, what was different after ${day}?`,
    );
  }
  const specificQuestions = [
    story &&
      `When you think about ${story.theme.phrase} now, what feels different from a month ago?`,
    tone === 'open' &&
      highDay &&
      selectVariant(
        `What was it about ${formatDay(highDay.date)} that you would like more of in ${nextName}?`,
        `What would a day like ${formatDay(highDay.date)} look like in ${nextName}?`,
        `What made ${formatDay(highDay.date)} such a good day?`,
      ),
    insight && `Does what you wrote on ${formatDay(insight.entry.entryDate)} still feel true?`,
    fadedTheme && `Where do things stand with ${fadedTheme.phrase} now?`,
    tone === 'open' &&
      story &&
      `What do you hope to be writing about ${story.theme.phrase} by the end of ${nextName}?`,
  ].filter((candidate) => typeof candidate === 'string');
  return selectVariant(selectVariant(...generalQuestions), ...specificQuestions);
}

export function writeQuotationsHeading(
  { tone, mood, story, quotations }: MonthFacts,
  selectVariant: VariantSelector,
): string {
  if (tone !== 'open') return selectVariant('In your own words', 'As you wrote it');
  if (story?.hasImproved) return 'How far you came';
  if (
    mood.level === 'high' &&
    quotations.every(({ entry }) => (entry.moodScore ?? 0) >= MIN_HIGH_SCORE)
  )
    return 'Worth keeping';
  return story ? selectVariant('Along the way', 'As the month went on') : 'In your own words';
}
