import type { ModelEntry } from '@weft/domain';

import type { Language } from '../analysis/language';
import type { TextAnalysis } from '../analysis/text-analysis';
import type { Token, Word } from '../analysis/tokens';
import type { Task } from '../scheduling/task-runner';

export interface CorpusEntry extends Pick<ModelEntry, 'id' | 'entryDate' | 'threadIds'> {
  language: Language;
  /** Interned: equal words of all entries are one object. */
  words: Word[];
  /** The offset of each of `words` in the entry's body. */
  offsets: Uint16Array;
}

/** The analysed entries of a journal, without their bodies, and an inverted index over them. */
export interface Corpus {
  entries: CorpusEntry[];
  wordCount: number;
  wordsByText: Map<string, Word[]>;
  /** The positions of each content word, under its lemma and under its form. */
  positionsByTerm: Map<string, number[]>;
}

/** Consecutive words of an entry. */
export interface Mention {
  entry: CorpusEntry;
  wordIndex: number;
  wordCount: number;
}

/** A position is `entryIndex * POSITION_RADIX + wordIndex`, which takes less memory than an object. */
const POSITION_RADIX = 2 ** 16;
const WORDS_PER_CHECKPOINT = 1000;

export function createCorpus(): Corpus {
  return { entries: [], wordCount: 0, wordsByText: new Map(), positionsByTerm: new Map() };
}

export function appendToGroup<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

function internWord(corpus: Corpus, { text, form, lemma, tag, separator }: Token): Word {
  const internedWord = corpus.wordsByText
    .get(text)
    ?.find((word) => word.tag === tag && word.separator === separator && word.lemma === lemma);
  if (internedWord) return internedWord;
  const word = { text, form, lemma, tag, separator };
  appendToGroup(corpus.wordsByText, text, word);
  return word;
}

export function* addEntry(
  corpus: Corpus,
  { id, entryDate, threadIds }: Pick<ModelEntry, 'id' | 'entryDate' | 'threadIds'>,
  { language, tokens }: TextAnalysis,
): Task<CorpusEntry> {
  const words = new Array<Word>(tokens.length);
  const offsets = new Uint16Array(tokens.length);
  let wordIndex = 0;
  for (const token of tokens) {
    const word = internWord(corpus, token);
    words[wordIndex] = word;
    offsets[wordIndex] = token.start;
    if (word.tag !== 'function') {
      const position = corpus.entries.length * POSITION_RADIX + wordIndex;
      appendToGroup(corpus.positionsByTerm, word.lemma, position);
      if (word.form !== word.lemma) appendToGroup(corpus.positionsByTerm, word.form, position);
    }
    if (++wordIndex % WORDS_PER_CHECKPOINT === 0) yield;
  }
  const entry = { id, entryDate, threadIds, language, words, offsets };
  corpus.entries.push(entry);
  corpus.wordCount += words.length;
  yield;
  return entry;
}

/** Returns the content words whose lemma or form is `term`, in corpus order. */
export function* findMentions(corpus: Corpus, term: string): Task<Mention[]> {
  const mentions: Mention[] = [];
  for (const position of corpus.positionsByTerm.get(term) ?? []) {
    const entry = corpus.entries[Math.floor(position / POSITION_RADIX)];
    if (mentions.length % WORDS_PER_CHECKPOINT === 0) yield;
    if (entry) mentions.push({ entry, wordIndex: position % POSITION_RADIX, wordCount: 1 });
  }
  return mentions;
}
