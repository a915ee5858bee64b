import { getRarity, getWordClass } from '../analysis/lexicon';
import { isTaggedAsNoun } from '../analysis/noun-context';
import type { Word } from '../analysis/tokens';
import { filterInBatches, type Task } from '../scheduling/task-runner';
import { type Corpus, type CorpusEntry, findMentions, type Mention } from './corpus';
import { groupByEntry, isMostlyEnglish, type Matches, sampleEvenly } from './mentions';
import { classifyName, isKnownName } from './people/name-usage';
import { getTermSpecificity } from './phrases/noun-usage';
import { correctForChance } from './ranking/overlap';

/** A name or an uncommon noun that is concentrated in a set of entries. */
export interface AssociatedTerm {
  term: string;
  /** True for a proper noun, and for an English word that the lexicon does not list. */
  isName: boolean;
  /** The share of the term's entries that are in the set, corrected for chance. */
  precision: number;
  /** The share of the set that has the term. */
  recall: number;
  sharedEntryCount: number;
  matches: Matches;
}

const MIN_SHARED_ENTRY_COUNT = 2;
const MIN_RECALL = 0.05;
const MIN_PRECISION = 0.3;
const MIN_RARITY = 11;

function isInformative(word: Word, { language }: CorpusEntry): boolean {
  if (!isTaggedAsNoun(word)) return false;
  if (isKnownName(word.form)) return true;
  return (
    getRarity(word.lemma) >= MIN_RARITY && getTermSpecificity(word.lemma, language === 'en') > 0
  );
}

function isNameTerm(term: string, sample: readonly Mention[]): boolean {
  if (isMostlyEnglish(sample) && (isKnownName(term) || !getWordClass(term))) return true;
  return classifyName(term, sample) !== null;
}

/** Returns the vocabulary that sets `entries` apart from the rest of `corpus`. */
export function* findAssociatedTerms(
  corpus: Corpus,
  entries: ReadonlySet<CorpusEntry>,
): Task<AssociatedTerm[]> {
  const sample = sampleEvenly([...entries]);
  const entryCounts = new Map<string, number>();
  for (const entry of sample) {
    const words = yield* filterInBatches(new Set(entry.words), (word) =>
      isInformative(word, entry),
    );
    for (const term of new Set(words.map((word) => word.lemma))) {
      entryCounts.set(term, (entryCounts.get(term) ?? 0) + 1);
    }
  }

  const associatedTerms: AssociatedTerm[] = [];
  for (const [term, entryCount] of entryCounts) {
    const recall = entryCount / sample.length;
    if (entryCount < MIN_SHARED_ENTRY_COUNT || recall < MIN_RECALL) continue;
    const mentions = yield* findMentions(corpus, term);
    const matches = yield* groupByEntry(mentions);
    const sharedEntries = yield* filterInBatches(matches.keys(), (entry) => entries.has(entry));
    const precision = correctForChance(
      sharedEntries.length / matches.size,
      entries.size / corpus.entries.length,
    );
    if (precision >= MIN_PRECISION)
      associatedTerms.push({
        term,
        isName: isNameTerm(term, sampleEvenly(mentions)),
        sharedEntryCount: sharedEntries.length,
        precision,
        recall,
        matches,
      });
  }
  return associatedTerms;
}
