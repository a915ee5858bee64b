import type { TextRange } from '@weft/domain';

import type { Task } from '../scheduling/task-runner';
import { parseWordSet } from './word-list';

/** `untagged` is a content word whose part of speech is unknown. */
export const WORD_TAGS = [
  'function',
  'noun',
  'properNoun',
  'verb',
  'adjective',
  'adverb',
  'number',
  'untagged',
] as const;
export type WordTag = (typeof WORD_TAGS)[number];

/** What precedes a word: `.` is any sentence boundary and `,` any other punctuation. */
type Separator = '.' | ',' | ' ' | '-' | '’' | '';

export interface Word {
  /** The writer's spelling. */
  text: string;
  /** `text` in lower case, without diacritics. */
  form: string;
  /** The dictionary form in English, and the stem in other languages. */
  lemma: string;
  tag: WordTag;
  separator: Separator;
}

export interface Token extends Word, TextRange {}

// Explicit Latin ranges, because Unicode property escapes are slow on Hermes.
const LETTER = 'A-Za-z0-9À-ÖØ-öø-\\u024f\\u0300-\\u036f\\u1e00-\\u1eff';
const URL_SOURCE = 'https?://\\S+';
const WORD_SOURCE = `(?:O['’](?=[A-Z]))?[${LETTER}]+(?:&[${LETTER}]+|['’][tT](?![${LETTER}]))?`;
const CLITIC_SOURCE = `['’](?:[sS]|m|d|ll|re|ve)(?![${LETTER}])`;
const TOKEN_PATTERN = new RegExp(`(${URL_SOURCE})|${WORD_SOURCE}|${CLITIC_SOURCE}`, 'g');
const FOLDED_CHARACTER_PATTERN = /[\u00c0-\u1eff’]/;
const DIACRITIC_PATTERN = /[\u0300-\u036f]/g;
/** A longer run of letters is no word, and would stall the tagger's regular expressions. */
const MAX_WORD_LENGTH = 40;
const TOKENS_PER_CHECKPOINT = 300;

function foldWord(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!FOLDED_CHARACTER_PATTERN.test(text)) return lowerCaseText;
  return lowerCaseText.normalize('NFD').replace(DIACRITIC_PATTERN, '').replace('’', "'");
}

function toSeparator(gap: string): Separator {
  if (gap === ' ' || gap === '' || gap === '-') return gap;
  if (gap === "'" || gap === '’') return '’';
  const followsAbbreviation = gap === '. ';
  return followsAbbreviation || gap.trim() === '' ? ' ' : ',';
}

/** Returns the Latin-script words of `text`, untagged and with `form` as their lemma. */
export function* tokenize(text: string, sentences: readonly TextRange[]): Task<Token[]> {
  const tokens: Token[] = [];
  const isPlainText = !FOLDED_CHARACTER_PATTERN.test(text);
  let previousEnd = 0;
  let sentenceEnd = 0;
  let sentenceIndex = 0;
  for (const match of text.matchAll(TOKEN_PATTERN)) {
    const word = match[0];
    if (match[1] !== undefined || word.length > MAX_WORD_LENGTH) continue;
    const form = isPlainText ? word.toLowerCase() : foldWord(word);
    if (form === '') continue;
    const start = match.index;
    const separator = start >= sentenceEnd ? '.' : toSeparator(text.slice(previousEnd, start));
    while (start >= sentenceEnd) sentenceEnd = sentences[sentenceIndex++]?.end ?? Infinity;
    const end = start + word.length;
    tokens.push({ text: word, form, lemma: form, tag: 'untagged', separator, start, end });
    previousEnd = end;
    if (tokens.length % TOKENS_PER_CHECKPOINT === 0) yield;
  }
  return tokens;
}

/** Returns true when punctuation or the start of the text precedes `word`. */
export function startsClause({ separator }: Word): boolean {
  return separator === '.' || separator === ',';
}

/** Returns true for "Anna", and false for "anna" and "ANNA". */
export function isCapitalized({ text }: Word): boolean {
  const initial = text.charAt(0);
  return initial !== initial.toLowerCase() && text !== text.toUpperCase();
}

const SUBJECT_FOLLOWERS = parseWordSet(`'s is was has had does did and`);
const NON_FINITE_VERB_PATTERN = /(?:ing|ise)$/;

/** Returns true for the second word of "Will drove", and false for that of "Will need to". */
export function followsSubject(word: Word | undefined): boolean {
  if (!word || startsClause(word)) return false;
  if (SUBJECT_FOLLOWERS.has(word.form)) return true;
  return (
    word.tag === 'verb' && word.form !== word.lemma && !NON_FINITE_VERB_PATTERN.test(word.form)
  );
}
