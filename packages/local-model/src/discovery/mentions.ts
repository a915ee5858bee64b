import type { TextRange } from '@weft/domain';
import { maxBy, uniq } from 'es-toolkit';

import { getShare } from '../analysis/share';
import { startsClause, type Word } from '../analysis/tokens';
import { type Task, visitInBatches } from '../scheduling/task-runner';
import { appendToGroup, type CorpusEntry, type Mention } from './corpus';

/** The mentions of one subject, by entry. */
export type Matches = Map<CorpusEntry, Mention[]>;

/** Statistics of a word's usage are taken from at most this many mentions. */
const SAMPLE_SIZE = 50;
const MAX_SENTENCE_WORD_COUNT = 20;
/** Further mentions of one subject in one entry change no decision. */
export const MAX_MENTIONS_PER_ENTRY = 20;

export function* groupByEntry(mentions: Iterable<Mention>): Task<Matches> {
  const matches: Matches = new Map();
  yield* visitInBatches(mentions, (mention) => {
    if (matches.get(mention.entry)?.length !== MAX_MENTIONS_PER_ENTRY) {
      appendToGroup(matches, mention.entry, mention);
    }
  });
  return matches;
}

export function* mergeMatches(...sources: Matches[]): Task<Matches> {
  const matches: Matches = new Map();
  for (const source of sources) {
    yield* visitInBatches(source, ([entry, mentions]) =>
      matches.set(entry, matches.get(entry)?.concat(mentions) ?? mentions),
    );
  }
  return matches;
}

export function getFirstWord({ entry, wordIndex }: Mention): Word | undefined {
  return entry.words[wordIndex];
}

/** Returns the word `distance` words before `mention`, unless punctuation follows that word. */
export function getPreviousWord({ entry, wordIndex }: Mention, distance = 1): Word | undefined {
  const followingWord = entry.words[wordIndex - distance + 1];
  return followingWord && !startsClause(followingWord)
    ? entry.words[wordIndex - distance]
    : undefined;
}

/** Returns the word `distance` words after `mention`, unless punctuation precedes that word. */
export function getNextWord(mention: Mention, distance = 1): Word | undefined {
  const word = mention.entry.words[mention.wordIndex + mention.wordCount + distance - 1];
  return word && !startsClause(word) ? word : undefined;
}

export function hasForm(word: Word | undefined, forms: ReadonlySet<string>): boolean {
  return word !== undefined && forms.has(word.form);
}

/** Dictated text has no sentences, so mentions that are far apart never share one. */
export function areInSameSentence(first: Mention, second: Mention): boolean {
  const startIndex = Math.min(first.wordIndex, second.wordIndex);
  const endIndex = Math.max(first.wordIndex, second.wordIndex);
  if (endIndex - startIndex > MAX_SENTENCE_WORD_COUNT) return false;
  return first.entry.words
    .slice(startIndex + 1, endIndex + 1)
    .every((word) => word.separator !== '.');
}

/** Returns `mention` in the writer's spelling. */
export function getMentionText({ entry, wordIndex, wordCount }: Mention): string {
  return entry.words
    .slice(wordIndex, wordIndex + wordCount)
    .map((word, index) => (index === 0 ? word.text : word.separator + word.text))
    .join('');
}

/** Returns the ranges of `mentions` of one entry in ascending order, with overlaps merged. */
export function getMentionRanges(mentions: readonly Mention[]): TextRange[] {
  const ranges: TextRange[] = [];
  const sortedMentions = [...mentions].sort((first, second) => first.wordIndex - second.wordIndex);
  for (const { entry, wordIndex, wordCount } of sortedMentions) {
    const lastIndex = wordIndex + wordCount - 1;
    const start = entry.offsets[wordIndex] ?? 0;
    const end = (entry.offsets[lastIndex] ?? 0) + (entry.words[lastIndex]?.text.length ?? 0);
    const previousRange = ranges.at(-1);
    if (previousRange && start <= previousRange.end) {
      previousRange.end = Math.max(previousRange.end, end);
    } else ranges.push({ start, end });
  }
  return ranges;
}

/** Returns at most SAMPLE_SIZE of `items`, at even intervals. */
export function sampleEvenly<Item>(items: readonly Item[]): readonly Item[] {
  if (items.length <= SAMPLE_SIZE) return items;
  const stride = items.length / SAMPLE_SIZE;
  return Array.from(
    { length: SAMPLE_SIZE },
    (_, index) => items[Math.floor(index * stride)] as Item,
  );
}

/** Returns the most frequent of `values`. The first wins a tie. */
export function findMode<Value>(
  values: readonly Value[],
): { value: Value; count: number } | undefined {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  const mode = maxBy([...counts], ([, count]) => count);
  return mode && { value: mode[0], count: mode[1] };
}

export function isMostlyEnglish(mentions: readonly Mention[]): boolean {
  return (
    getShare(
      mentions,
      ({ entry }) => entry.language === 'en' || entry.language === 'undetermined',
    ) > 0.5
  );
}

export function areOverlapping(first: Mention, second: Mention): boolean {
  return (
    first.wordIndex < second.wordIndex + second.wordCount &&
    second.wordIndex < first.wordIndex + first.wordCount
  );
}

/** Returns the distinct forms of the first words of `mentions`. */
export function listForms(mentions: readonly Mention[]): (string | undefined)[] {
  return uniq(mentions.map((mention) => getFirstWord(mention)?.form));
}

/** Returns a sample of the mentions of the word that all of `matches` have, or null without one. */
export function findConstantMentions(matches: Matches): Mention[] | null {
  const sample = sampleEvenly([...matches.values()]);
  const mode = findMode(sample.flatMap(listForms));
  if (mode?.count !== sample.length) return null;
  return sample.flatMap(
    (mentions) => mentions.find((mention) => getFirstWord(mention)?.form === mode.value) ?? [],
  );
}
