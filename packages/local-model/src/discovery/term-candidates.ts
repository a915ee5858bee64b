import { getRarity, getWordClass } from '../analysis/lexicon';
import { isGerund, isTaggedAsNoun } from '../analysis/noun-context';
import { isCapitalized, startsClause, type Word } from '../analysis/tokens';
import { type Task, visitInBatches } from '../scheduling/task-runner';
import { findKeywords, type Taxonomy } from '../taxonomy/taxonomy';
import { type Candidate, MAX_CANDIDATE_COUNT, selectBestSupported } from './candidate';
import { type Corpus, findMentions } from './corpus';
import { isMostlyEnglish, sampleEvenly } from './mentions';
import { findNameCandidate } from './people/name-candidates';
import { isKnownName } from './people/name-usage';
import { indexGermanCompounds } from './phrases/german-compounds';
import { findPhraseCandidates } from './phrases/phrase-candidates';
import { isBroadTopic } from './topics/topic-evidence';
import type { TopicIndex } from './topics/topic-index';

/** The tagger often takes a noun of this rarity for a verb or an adjective. */
const MIN_MISTAGGED_RARITY = 12;

/** Returns true when the topic stage accounts for `term`, or `term` is an idiom. */
function isTaxonomyTerm(taxonomy: Taxonomy, term: string): boolean {
  return findKeywords(taxonomy, term).some(
    ({ strongTopics, weakTopics }) => strongTopics.length > 0 || weakTopics.every(isBroadTopic),
  );
}

function canBeNoun(word: Word): boolean {
  if (word.tag === 'function' || word.tag === 'number') return false;
  return (
    isTaggedAsNoun(word) ||
    isGerund(word) ||
    getRarity(word.lemma) >= MIN_MISTAGGED_RARITY ||
    (isCapitalized(word) && !startsClause(word))
  );
}

/** Returns the nouns with `minMentionCount` mentions, and rarer words that could be a nickname. */
function* findNounTerms(
  { wordsByText, positionsByTerm }: Corpus,
  minMentionCount: number,
): Task<Set<string>> {
  const terms = new Set<string>();
  const isRecurring = (term: string) => (positionsByTerm.get(term)?.length ?? 0) >= minMentionCount;
  yield* visitInBatches(wordsByText.values(), (words) => {
    for (const { form, lemma } of words.filter(canBeNoun)) {
      const isUnlisted = !getWordClass(lemma);
      if (isUnlisted || isRecurring(lemma)) terms.add(lemma);
      if (isUnlisted || isRecurring(form) || isKnownName(form)) terms.add(form);
    }
  });
  return terms;
}

/** Returns the people, other names and phrases among the words of the corpus. */
export function* findTermCandidates(
  { corpus, taxonomy }: TopicIndex,
  minEntryCount: number,
): Task<Candidate[]> {
  const findCompoundMentions = yield* indexGermanCompounds(corpus);
  const otherOptions = { minEntryCount, findCompoundMentions, isReserved: (_: string) => false };
  const englishOptions = {
    ...otherOptions,
    isReserved: (term: string) => isTaxonomyTerm(taxonomy, term),
  };
  const names: Candidate[] = [];
  let phrases: Candidate[] = [];
  for (const term of yield* findNounTerms(corpus, minEntryCount)) {
    const mentions = yield* findMentions(corpus, term);
    const options = isMostlyEnglish(sampleEvenly(mentions)) ? englishOptions : otherOptions;
    const nameCandidate = options.isReserved(term)
      ? null
      : yield* findNameCandidate(corpus, term, mentions);
    // A German noun can reach `minEntryCount` with its compounds.
    const canRecur = mentions.length >= minEntryCount || mentions[0]?.entry.language === 'de';
    if (nameCandidate) names.push(nameCandidate);
    else if (canRecur) {
      phrases.push(...(yield* findPhraseCandidates(corpus, term, mentions, options)));
    }
    if (phrases.length > 2 * MAX_CANDIDATE_COUNT) phrases = selectBestSupported(phrases);
  }
  return [...names, ...phrases];
}
