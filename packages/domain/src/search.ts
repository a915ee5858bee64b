import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { TextRange } from './text';

/** Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and variation selectors. */
const IGNORED_MARK_PATTERN = /[\u0300-\u036f\u0591-\u05bd\u064b-\u0652]|\ufe0e|\ufe0f/g;
/** Characters that Unicode normalization leaves unchanged although users type the replacement. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACEMENT_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Removes differences of case, accent, width and quotation mark style. */
export function foldSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARK_PATTERN, '')
    .replace(REPLACEMENT_PATTERN, (character) => REPLACEMENTS[character] ?? character)
    .normalize('NFC');
}

/** Returns the distinct folded terms of `query`. An entry matches when it contains all of them. */
export function parseSearchTerms(query: string): string[] {
  return [...new Set(foldSearchText(query).split(/\s+/).filter(Boolean))];
}

/** Returns the ranges of the original `text` that match `terms`, ordered by start offset. */
export function findSearchMatches(text: string, terms: readonly string[]): TextRange[] {
  let foldedText = '';
  let offset = 0;
  const sourceRanges: TextRange[] = [];
  const foldedGraphemes = new Map<string, string>();
  for (const grapheme of splitGraphemes(text)) {
    const folded = foldedGraphemes.get(grapheme) ?? foldSearchText(grapheme);
    foldedGraphemes.set(grapheme, folded);
    foldedText += folded;
    const range = { start: offset, end: (offset += grapheme.length) };
    while (sourceRanges.length < foldedText.length) sourceRanges.push(range);
  }
  const matches: TextRange[] = [];
  for (const term of terms) {
    for (
      let index = foldedText.indexOf(term);
      index >= 0;
      index = foldedText.indexOf(term, index + term.length)
    ) {
      const [first, last] = [sourceRanges[index], sourceRanges[index + term.length - 1]];
      if (first && last) matches.push({ start: first.start, end: last.end });
    }
  }
  return matches.sort((first, second) => first.start - second.start);
}
