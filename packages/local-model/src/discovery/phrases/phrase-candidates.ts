import { getShare } from '../../analysis/share';
import { stemWord } from '../../analysis/stop-word-tagger';
import { filterInBatches, type Task } from '../../scheduling/task-runner';
import { type Candidate, createTermCandidate } from '../candidate';
import type { Corpus, Mention } from '../corpus';
import { groupByEntry, isMostlyEnglish, sampleEvenly } from '../mentions';
import { findCompounds } from './compounds';
import { OCCASION_NOUNS } from './everyday-words';
import { getTermSpecificity, getUsageBonus, isNounMention } from './noun-usage';
import { formatPhraseTitle } from './phrase-title';

/** The weight of a phrase rises from 0 to 1 between these specificities, and slowly after that. */
const MIN_SPECIFICITY = 9.5;
const FULL_SPECIFICITY = 13;
const WEIGHT_PER_EXCESS_SPECIFICITY = 0.03;
const MIN_PHRASE_WEIGHT = 0.35;
const COMPOUND_BONUS = 2;
/** A word is a noun when this share of its mentions shows it. */
const MIN_NOUN_SHARE = 0.4;
/** Without a tagger, only the mentions that follow a determiner show it. */
const MIN_UNTAGGED_NOUN_SHARE = 0.2;
/** Every mention of a word of this specificity has the same meaning, whatever its tag. */
const MIN_UNAMBIGUOUS_SPECIFICITY = 12;

function toWeight(specificity: number): number {
  if (specificity > FULL_SPECIFICITY) {
    return 1 + (specificity - FULL_SPECIFICITY) * WEIGHT_PER_EXCESS_SPECIFICITY;
  }
  return (specificity - MIN_SPECIFICITY) / (FULL_SPECIFICITY - MIN_SPECIFICITY);
}

function* buildCandidate(
  corpus: Corpus,
  term: string,
  mentions: readonly Mention[],
  specificity: number,
): Task<Candidate[]> {
  const matches = yield* groupByEntry(mentions);
  const sample = sampleEvenly(mentions);
  const weight = toWeight(specificity + getUsageBonus(corpus, sample, matches.size));
  if (weight < MIN_PHRASE_WEIGHT) return [];
  return [
    createTermCandidate({
      kind: 'phrase',
      name: formatPhraseTitle(sample),
      term,
      weight,
      matches,
    }),
  ];
}

interface PhraseOptions {
  minEntryCount: number;
  /** Returns true for a term that another stage accounts for. */
  isReserved: (term: string) => boolean;
  /** Finds the words that contain a term. */
  findCompoundMentions: (term: string) => Task<Mention[]>;
}

/** Returns the candidates for the noun `term` and for the compounds that end in it. */
export function* findPhraseCandidates(
  corpus: Corpus,
  term: string,
  termMentions: readonly Mention[],
  { minEntryCount, isReserved, findCompoundMentions }: PhraseOptions,
): Task<Candidate[]> {
  const sample = sampleEvenly(termMentions);
  const isNoun = (mention: Mention) => isNounMention(mention, term);
  const isEnglish = isMostlyEnglish(sample);
  const isNounTerm =
    getShare(sample, isNoun) >= (isEnglish ? MIN_NOUN_SHARE : MIN_UNTAGGED_NOUN_SHARE);
  // Any gerund can end a compound, as in "bell ringing".
  if (!isNounTerm && !term.endsWith('ing')) return [];
  const getSpecificity = (word: string) =>
    isReserved(word) ? 0 : getTermSpecificity(word, isEnglish);

  const candidates: Candidate[] = [];
  const specificity = getSpecificity(term);
  if (isNounTerm && specificity > MIN_SPECIFICITY) {
    const isUnambiguous = !isEnglish || specificity >= MIN_UNAMBIGUOUS_SPECIFICITY;
    const mentions = isUnambiguous ? termMentions : yield* filterInBatches(termMentions, isNoun);
    const allMentions = mentions.concat(yield* findCompoundMentions(term));
    candidates.push(...(yield* buildCandidate(corpus, term, allMentions, specificity)));
  }
  for (const [form, mentions] of yield* findCompounds(termMentions, minEntryCount)) {
    const modifier = isEnglish ? form : stemWord(form);
    const modifierSpecificity = getSpecificity(modifier);
    // "Kintsugi class" and "clase de cerámica" are occasions of a subject that has its own candidate.
    const isOccasion =
      OCCASION_NOUNS.has(form) ||
      (OCCASION_NOUNS.has(term) && modifierSpecificity > MIN_SPECIFICITY);
    if (isOccasion || isReserved(`${modifier} ${term}`)) continue;
    const compoundSpecificity = Math.max(specificity, modifierSpecificity) + COMPOUND_BONUS;
    candidates.push(
      ...(yield* buildCandidate(corpus, `${modifier} ${term}`, mentions, compoundSpecificity)),
    );
  }
  return candidates;
}
