import { attempt } from 'es-toolkit';
import Papa from 'papaparse';

import { type ByteSource, streamBytes } from '../byte-source';
import { createRefusal, FileRefusedError } from '../file-refusal';
import { assertWithinLimit, getLimit } from '../limits';
import type { ProgressReporter } from '../progress-reporter';

const DELIMITERS = [',', ';', '\t', '|'];
/** UTF-16 without a byte order mark can be valid UTF-8 in which every second byte is 0. */
const UTF16_PATTERN = /\0.\0.\0/;
const COLUMN_NAMES = [
  'full_date',
  'year',
  'date',
  'weekday',
  'time',
  'mood',
  'activities',
  'scales',
  'note_title',
  'note',
] as const;
type ColumnName = (typeof COLUMN_NAMES)[number];
const DATE_TIME_COLUMNS: readonly ColumnName[] = ['full_date', 'year', 'date', 'time'];
/** Arabic-Indic and Persian digits. The last hexadecimal digit of each code point is its value. */
const LOCALIZED_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;

export interface DaylioRow {
  /** As a spreadsheet shows it, starting at 1. */
  rowNumber: number;
  /** True when a cell past the header's last column has a value. */
  hasExtraCells: boolean;
  /** Returns the trimmed value, or '' when the column or the cell is absent. */
  getCell(columnName: ColumnName): string;
}

const hasValue = (cell: string) => /\S/.test(cell);
const foldName = (name: string) => name.toLowerCase().replace(/[^a-z]/g, '');
const COLUMNS_BY_FOLDED_NAME = new Map(COLUMN_NAMES.map((name) => [foldName(name), name]));

/** Returns the column of each cell, or null if `cells` is not a Daylio header. */
function parseHeader(cells: readonly string[]) {
  const columns = cells.map((cell) => COLUMNS_BY_FOLDED_NAME.get(foldName(cell)));
  const isHeader =
    (columns.includes('full_date') || columns.includes('mood')) &&
    new Set(columns.filter(Boolean)).size >= 3;
  return isHeader ? columns : null;
}

function normalizeCell(columnName: ColumnName, cell = ''): string {
  if (!DATE_TIME_COLUMNS.includes(columnName)) return cell.trim();
  return cell.trim().replace(LOCALIZED_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16));
}

function findDelimiter(prefix: string): string | undefined {
  const lines = prefix.split(/[\r\n]/);
  return DELIMITERS.find((delimiter) => lines.some((line) => parseHeader(line.split(delimiter))));
}

function assertValidHeader(columns: readonly (ColumnName | undefined)[]): void {
  const dateColumn = columns.includes('year') ? 'date' : 'full_date';
  const missingName = ([dateColumn, 'time', 'mood', 'note'] as const).find(
    (name) => !columns.includes(name),
  );
  const repeatedName = columns.find((name, index) => name && columns.indexOf(name) < index);
  const name = missingName ?? repeatedName;
  if (!name) return;
  throw new FileRefusedError(
    'invalidHeader',
    `The header must have exactly one column ${name}`,
    `This file has ${missingName ? 'no' : 'more than one'} “${name}” column. Correct its header row, or export it from Daylio again.`,
  );
}

async function readText(source: ByteSource, reportProgress: ProgressReporter): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parts: string[] = [];
  let byteCount = 0;
  await streamBytes(source, (chunk) => {
    byteCount += chunk.length;
    const [, text] = attempt(() =>
      decoder.decode(chunk, { stream: byteCount < source.byteLength }),
    );
    if (text === null || UTF16_PATTERN.test(text)) {
      throw createRefusal('encoding', `Invalid UTF-8 text before offset ${byteCount}`);
    }
    parts.push(text);
    return reportProgress(byteCount / source.byteLength);
  });
  return parts.join('').replace(/\r\r\n|\r\n?/g, '\n');
}

/**
 * Returns the rows below the header, without blank rows and repeated headers, or null when `prefix`,
 * the start of the file, has no Daylio header.
 */
export async function readDaylioRows(
  source: ByteSource,
  prefix: string,
  reportProgress: ProgressReporter,
): Promise<DaylioRow[] | null> {
  const delimiter = findDelimiter(prefix);
  if (!delimiter) return null;
  assertWithinLimit('csvByteCount', source.byteLength);
  const { data: table, errors } = Papa.parse<string[]>(await readText(source, reportProgress), {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text before it applies `preview`.
    fastMode: false,
    preview: getLimit('csvRowCount') + 1,
  });
  assertWithinLimit('csvRowCount', table.length);
  if (errors[0]) {
    const rowNumber = (errors[0].row ?? 0) + 1;
    throw new FileRefusedError(
      'invalidQuotes',
      `${errors[0].code} in row ${rowNumber}`,
      `This file is damaged or incomplete: a quotation mark in row ${rowNumber} isn’t closed properly. Export it from Daylio again.`,
    );
  }

  const headerIndex = table.findIndex(parseHeader);
  const header = table[headerIndex] ?? [];
  const columns = parseHeader(header);
  if (!columns) return null;
  assertValidHeader(columns);

  const rows: DaylioRow[] = [];
  for (const [rowIndex, cells] of table.entries()) {
    if (rowIndex <= headerIndex || !cells.some(hasValue)) continue;
    if (cells.every((cell, index) => cell === header[index])) continue;
    rows.push({
      rowNumber: rowIndex + 1,
      hasExtraCells: cells.slice(columns.length).some(hasValue),
      getCell: (columnName) => normalizeCell(columnName, cells[columns.indexOf(columnName)]),
    });
    assertWithinLimit('entryCount', rows.length);
    await reportProgress(1);
  }
  return rows;
}
