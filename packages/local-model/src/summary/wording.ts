import { type CalendarDate, type CalendarMonth, getDayOfMonth, getYear } from '@weft/domain';

import type { RankedPassage } from './passage-selector';

export const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );
const NUMBER_WORDS = 'no one two three four five six seven eight nine ten'.split(' ');

/** Returns one of several wordings of the same statement. */
export type VariantSelector = (...variants: [string, ...string[]]) => string;

/** The selection advances with the month and with `variantIndex`, so neighbours never share one. */
export function createVariantSelector(month: CalendarMonth, variantIndex: number): VariantSelector {
  const offset = getYear(month) * 12 + Number(month.slice(5)) + variantIndex;
  return (...variants) => variants[offset % variants.length] ?? variants[0];
}

export function formatMonthName(month: CalendarMonth): string {
  return MONTH_NAMES[Number(month.slice(5)) - 1] ?? month;
}

/** Returns "the 21st". */
export function formatDay(date: CalendarDate): string {
  const day = getDayOfMonth(date);
  const suffix = day >= 11 && day <= 13 ? 'th' : (['th', 'st', 'nd', 'rd'][day % 10] ?? 'th');
  return `the ${day}${suffix}`;
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${NUMBER_WORDS[count] ?? count} ${count === 1 ? singular : plural}`;
}

export function formatList(items: readonly string[]): string {
  if (items.length <= 1) return items.join('');
  const conjunction = items.some((item) => item.includes(' and ')) ? ', and ' : ' and ';
  return items.slice(0, -1).join(', ') + conjunction + items.at(-1);
}

/** Returns the verbatim passage in quotation marks, punctuated to end a sentence. */
export function formatQuotation({ quotation }: RankedPassage): string {
  return /[.!?…]["'”’)]*$/.test(quotation) ? `“${quotation}”` : `“${quotation}”.`;
}
