import { compact } from 'es-toolkit';

import type { Story } from './quotation-selection';
import type { MonthFacts } from './month-facts';
import type { RankedPassage } from './passage-selector';
import { formatDay, formatQuotation, type VariantSelector } from './wording';

function describeInsight(insight: RankedPassage, selectVariant: VariantSelector): string {
  const { entry, theme, namesTheme } = insight;
  const day = formatDay(entry.entryDate);
  const introduction =
    theme && !namesTheme
      ? selectVariant(
          `Writing about ${theme.phrase} on ${day}, you reflected,`,
          `You were thinking about ${theme.phrase} on ${day} when you wrote,`,
          `One thought about ${theme.phrase}, from ${day}, stands out:`,
        )
      : selectVariant(
          `On ${day} you stopped to reflect:`,
          `You took stock on ${day}:`,
          `One thought from ${day} stands out:`,
        );
  return `${introduction} ${formatQuotation(insight)}`;
}

function describeProgress({ theme, early, late }: Story, selectVariant: VariantSelector): string {
  const [earlyDay, lateDay] = [formatDay(early.entry.entryDate), formatDay(late.entry.entryDate)];
  return selectVariant(
    `You wrote about ${theme.phrase} in low spirits on ${earlyDay}, and in much better ones by ${lateDay}.`,
    `You were low when ${theme.phrase} came up on ${earlyDay}, and felt very differently by ${lateDay}.`,
  );
}

/** Returns the sentences about progress and realisations; none when the entries show none. */
export function describeGrowth(
  { insight, story, tone }: MonthFacts,
  selectVariant: VariantSelector,
): string[] {
  const progress = story?.hasImproved && tone !== 'solemn' ? story : null;
  const namesTheme = insight?.namesTheme || insight?.theme === progress?.theme;
  return compact([
    progress && describeProgress(progress, selectVariant),
    insight && describeInsight({ ...insight, namesTheme }, selectVariant),
  ]);
}
