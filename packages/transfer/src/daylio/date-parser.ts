import {
  addCalendarDays,
  type CalendarDate,
  calendarDateSchema,
  getDayOfMonth,
  getWeekday,
} from '@weft/domain';
import { once, range, uniq } from 'es-toolkit';

import { FileRefusedError } from '../file-refusal';
import { MAX_YEAR, MIN_YEAR } from '../journal-export';
import type { ProgressReporter } from '../progress-reporter';
import type { DaylioRow } from './daylio-table';

const FIELD_ORDERS = ['ymd', 'dmy', 'mdy'] as const;
type FieldOrder = (typeof FIELD_ORDERS)[number];

interface DateCandidate {
  date: CalendarDate;
  order: FieldOrder;
}

const MONTH_NAME_LOCALES = ['en', 'de', 'es', 'fr', 'it', 'nl', 'pt'];
const ENGLISH_WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const SPREADSHEET_EPOCH = '1899-12-30';
/** A two-digit year from this value on is in the twentieth century. */
const CENTURY_PIVOT = 69;
const MAX_DATE_LENGTH = 64;
const TIME_SUFFIX_PATTERN = /[T\s]\d{1,2}:\d\d.*$/;

const listMonthNames = once(() =>
  MONTH_NAME_LOCALES.flatMap((locale) => {
    const formatter = new Intl.DateTimeFormat(locale, { month: 'long', timeZone: 'UTC' });
    return range(12).map((monthIndex) => ({
      name: formatter.format(Date.UTC(2000, monthIndex, 15)).toLowerCase(),
      month: monthIndex + 1,
    }));
  }),
);

/** Returns the month that a word of `text` names or abbreviates, if there is exactly one. */
function findNamedMonth(text: string): number | undefined {
  const words =
    text
      .normalize()
      .toLowerCase()
      .match(/[a-zà-ÿ]{3,}/g) ?? [];
  const matches = words.flatMap((word) =>
    listMonthNames().filter(({ name }) => name.startsWith(word)),
  );
  const months = uniq(matches.map(({ month }) => month));
  return months.length === 1 ? months[0] : undefined;
}

function buildDate(fields: readonly string[], order: FieldOrder): CalendarDate | null {
  const [year = '', month = '', day = ''] = [...'ymd'].map((field) => fields[order.indexOf(field)]);
  if (fields.length !== 3 || month.length > 2 || day.length > 2) return null;
  const century = Number(year) < CENTURY_PIVOT ? 2000 : 1900;
  const fullYear = Number(year) + (year.length === 2 ? century : 0);
  if (fullYear < MIN_YEAR || fullYear > MAX_YEAR) return null;
  const date = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return calendarDateSchema.safeParse(date).success ? date : null;
}

/** Returns every valid reading of `text`. */
function listCandidates(text: string): DateCandidate[] {
  if (text.length > MAX_DATE_LENGTH) return [];
  if (/^\d{5}([.,]\d+)?$/.test(text)) {
    return [{ date: addCalendarDays(SPREADSHEET_EPOCH, parseInt(text)), order: 'ymd' }];
  }
  const dateText = text.replace(TIME_SUFFIX_PATTERN, '');
  const numbers = /^(\d{4})(\d\d)(\d\d)$/.exec(dateText)?.slice(1) ?? dateText.match(/\d+/g) ?? [];
  const namedMonth = numbers.length === 2 ? findNamedMonth(dateText) : undefined;
  return FIELD_ORDERS.flatMap((order) => {
    const fields = [...numbers];
    if (namedMonth) fields.splice(order.indexOf('m'), 0, String(namedMonth));
    const date = buildDate(fields, order);
    return date ? { date, order } : [];
  });
}

const listDates = (candidates: readonly DateCandidate[]) =>
  uniq(candidates.map(({ date }) => date));

function getDateText({ getCell }: DaylioRow): string {
  return getCell('full_date') || `${getCell('date')} ${getCell('year').replace(/[.,]0+$/, '')}`;
}

/** Keeps the readings that agree with the `date` and `weekday` cells, unless none does. */
function listRowCandidates(row: DaylioRow): DateCandidate[] {
  const candidates = listCandidates(getDateText(row));
  if (candidates.length < 2) return candidates;
  const dayText = /^\D*(\d\d?)\D*$/.exec(row.getCell('date'))?.[1];
  const weekday = ENGLISH_WEEKDAYS.indexOf(row.getCell('weekday').slice(0, 3).toLowerCase());
  const consistentCandidates = candidates.filter(
    ({ date }) =>
      (!dayText || getDayOfMonth(date) === Number(dayText)) &&
      (weekday < 0 || getWeekday(date) === weekday),
  );
  return consistentCandidates.length > 0 ? consistentCandidates : candidates;
}

/**
 * Returns the date of each row, or null where it is unreadable. A row with several readings takes
 * the field order that fits every row of the same notation. If that leaves a choice, this rejects.
 */
export async function parseRowDates(
  rows: readonly DaylioRow[],
  reportProgress: ProgressReporter,
): Promise<(CalendarDate | null)[]> {
  const ordersByNotation = new Map<string, readonly FieldOrder[]>();
  const parsedRows = [];
  for (const row of rows) {
    const candidates = listRowCandidates(row);
    const notation = getDateText(row)
      .replace(/\d\d?/g, '0')
      .replace(/[a-z]+/gi, 'a');
    if (candidates.length > 0) {
      const orders = ordersByNotation.get(notation) ?? FIELD_ORDERS;
      ordersByNotation.set(
        notation,
        orders.filter((order) => candidates.some((candidate) => candidate.order === order)),
      );
    }
    await reportProgress(parsedRows.push({ row, candidates, notation }) / rows.length);
  }

  return parsedRows.map(({ row, candidates, notation }) => {
    if (listDates(candidates).length < 2) return candidates[0]?.date ?? null;
    const [date, otherDate] = listDates(
      candidates.filter(({ order }) => ordersByNotation.get(notation)?.includes(order)),
    );
    if (date && !otherDate) return date;
    throw new FileRefusedError(
      'ambiguousDate',
      `The date in row ${row.rowNumber} has ${listDates(candidates).length} readings`,
      `The date “${getDateText(row)}” in row ${row.rowNumber} is ambiguous: it could mean ${listDates(candidates).join(' or ')}. Save the dates as year-month-day, or export the file from Daylio again.`,
    );
  });
}
