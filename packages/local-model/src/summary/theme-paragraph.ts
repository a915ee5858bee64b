import { addCalendarMonths } from '@weft/domain';
import { compact, orderBy, sumBy, uniqBy, upperFirst } from 'es-toolkit';

import type { MonthFacts } from './month-facts';
import type { Theme } from './themes';
import { formatCount, formatList, formatMonthName, type VariantSelector } from './wording';

const MAX_NAMED_THEME_COUNT = 5;
const MAX_LEADING_THEME_COUNT = 3;
const MIN_MAJOR_ENTRY_COUNT = 3;

/** Returns the themes with more than one entry, in descending order of entry count. */
export function listRecurringThemes({ themes }: MonthFacts): Theme[] {
  const recurringThemes = themes.filter(({ entryIds }) => entryIds.length > 1);
  return orderBy(
    recurringThemes.slice(0, MAX_NAMED_THEME_COUNT),
    [({ entryIds }) => entryIds.length],
    ['desc'],
  );
}

function formatThemes(themes: readonly Theme[]): string {
  return formatList(themes.map(({ phrase }) => phrase));
}

function describeEntries(
  { month, entries, themes }: MonthFacts,
  selectVariant: VariantSelector,
): string {
  const monthName = formatMonthName(month);
  const entryCount = formatCount(entries.length, 'entry', 'entries');
  const dayCount = formatCount(uniqBy(entries, ({ entryDate }) => entryDate).length, 'day');
  const photoCount = sumBy(entries, (entry) => entry.photoCount);
  const themeClause = themes.length > 0 ? `, touching on ${formatThemes(themes)}` : '';
  if (entries.some(({ body }) => body.trim() !== '')) {
    return selectVariant(
      `You stopped to write on ${dayCount} in ${monthName}${themeClause}.`,
      `You wrote ${entryCount} in ${monthName}${themeClause}.`,
      `You came to your journal on ${dayCount} in ${monthName}${themeClause}.`,
    );
  }
  const content = photoCount > 0 ? formatCount(photoCount, 'photo') : entryCount;
  return selectVariant(
    `You kept ${monthName} without words, in ${content} from ${dayCount}${themeClause}.`,
    `${monthName} is here in ${content} from ${dayCount}${themeClause}, with nothing written down.`,
  );
}

// Every verb whose subject is a theme is in the past tense, which needs no agreement in number.
function describeLeadingThemes(
  facts: MonthFacts,
  leadingThemes: readonly Theme[],
  selectVariant: VariantSelector,
): string {
  const monthName = formatMonthName(facts.month);
  const subject = formatThemes(leadingThemes);
  const coveredCount = new Set(leadingThemes.flatMap(({ entryIds }) => entryIds)).size;
  if (coveredCount > facts.entries.length / 2) {
    return selectVariant(
      `${monthName} was mostly about ${subject}.`,
      `More often than not, when you wrote in ${monthName}, you wrote about ${subject}.`,
      `Much of ${monthName} belonged to ${subject}.`,
      `${upperFirst(subject)} took up most of your ${monthName}.`,
      `${upperFirst(subject)} filled most of ${monthName}’s pages.`,
      `${monthName} revolved around ${subject}.`,
      `Most of what you wrote in ${monthName} came back to ${subject}.`,
    );
  }
  if (leadingThemes.every(({ entryIds }) => entryIds.length < MIN_MAJOR_ENTRY_COUNT)) {
    return selectVariant(
      `You returned to ${subject} in ${monthName}.`,
      `Some of ${monthName}’s pages are about ${subject}.`,
      `Among other things, ${monthName} was about ${subject}.`,
      `In ${monthName} you wrote more than once about ${subject}.`,
      `You gave some thought to ${subject} in ${monthName}.`,
    );
  }
  return selectVariant(
    `In ${monthName} you kept coming back to ${subject}.`,
    `${upperFirst(subject)} ran through ${monthName}.`,
    `You had ${subject} on your mind in ${monthName}.`,
    `${monthName}’s pages keep returning to ${subject}.`,
    `You had a good deal to say about ${subject} in ${monthName}.`,
    `In ${monthName} you wrote most about ${subject}.`,
    `${upperFirst(subject)} took up a fair part of ${monthName}.`,
  );
}

function describeChanges(
  { month, newTheme, fadedTheme }: MonthFacts,
  leadingThemes: readonly Theme[],
  selectVariant: VariantSelector,
): string[] {
  const previousName = formatMonthName(addCalendarMonths(month, -1));
  const isNewLeader = leadingThemes.every((theme) => theme === newTheme);
  return compact([
    !isNewLeader &&
      newTheme &&
      selectVariant(
        `You had hardly mentioned ${newTheme.phrase} in ${previousName}.`,
        `Back in ${previousName}, ${newTheme.phrase} had hardly figured.`,
        `${upperFirst(newTheme.phrase)} came up far more than in ${previousName}.`,
      ),
    fadedTheme &&
      selectVariant(
        `You wrote less about ${fadedTheme.phrase} than you did in ${previousName}.`,
        `${upperFirst(fadedTheme.phrase)}, so present in ${previousName}, came up less.`,
        `There was less about ${fadedTheme.phrase} than the month before.`,
        `After ${previousName}, ${fadedTheme.phrase} took up less of the page.`,
      ),
  ]);
}

/** Returns the sentence that follows the account of a death, whose theme is `lossTheme`. */
export function describeOtherThemes(
  facts: MonthFacts,
  lossTheme: Theme | null,
  selectVariant: VariantSelector,
): string[] {
  const others = formatThemes(
    listRecurringThemes(facts).filter((theme) => theme !== lossTheme && !theme.isBereavement),
  );
  if (!others) return [];
  return [
    selectVariant(
      `Alongside all of this, you wrote about ${others}.`,
      `In the same month, you also wrote about ${others}.`,
    ),
  ];
}

/** Returns the sentences that say what the month was about. */
export function describeThemes(facts: MonthFacts, selectVariant: VariantSelector): string[] {
  const themes = listRecurringThemes(facts);
  const [mainTheme] = themes;
  if (!mainTheme || facts.entries.every(({ body }) => body.trim() === '')) {
    return [describeEntries(facts, selectVariant)];
  }
  const leadingThemes = themes
    .slice(0, MAX_LEADING_THEME_COUNT)
    .filter(
      ({ entryIds }, index) => entryIds.length >= mainTheme.entryIds.length * (index < 2 ? 0.7 : 1),
    );
  const others = formatThemes(
    themes.slice(leadingThemes.length).filter((theme) => theme !== facts.newTheme),
  );
  return compact([
    describeLeadingThemes(facts, leadingThemes, selectVariant),
    leadingThemes.every((theme) => theme === facts.newTheme) &&
      selectVariant(
        'That was a change from the month before.',
        'A month earlier, that subject had hardly come up.',
      ),
    others &&
      selectVariant(
        `${upperFirst(others)} came up too.`,
        `In between, you wrote about ${others}.`,
        `You wrote about ${others} as well.`,
        `You also wrote about ${others}.`,
        `Other entries turned to ${others}.`,
      ),
    ...describeChanges(facts, leadingThemes, selectVariant),
  ]);
}
