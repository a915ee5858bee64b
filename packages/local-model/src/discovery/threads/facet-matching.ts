import { getRarity } from '../../analysis/lexicon';
import { isGerund, isTaggedAsNoun } from '../../analysis/noun-context';
import { stemWord } from '../../analysis/stop-word-tagger';
import { isCapitalized, startsClause } from '../../analysis/tokens';
import { filterInBatches, type Task, visitInBatches } from '../../scheduling/task-runner';
import type { Candidate } from '../candidate';
import { type Corpus, type CorpusEntry, findMentions, type Mention } from '../corpus';
import { followsDeterminer } from '../determiners';
import {
  areOverlapping,
  getFirstWord,
  getNextWord,
  groupByEntry,
  type Matches,
  mergeMatches,
} from '../mentions';
import { isKnownName } from '../people/name-usage';
import { isTopicMatch, toMatches, type TopicEvidence } from '../topics/topic-evidence';
import type { TopicIndex } from '../topics/topic-index';
import type { Facet } from './thread-facets';

/** Slightly under 1, so that three facets of a third each suffice. */
const MIN_MATCH_WEIGHT = 0.99;
const MIN_POSSIBLE_WEIGHT = 0.4;
/** The share of its weight that a topic facet gets from evidence that is too weak to match. */
const WEAK_EVIDENCE_FACTOR = 0.45;
/** A more frequent word must be a noun: "the sun rose" is not about Rose. */
const MIN_UNAMBIGUOUS_RARITY = 12;

function isSubjectMention(mention: Mention): boolean {
  const word = getFirstWord(mention);
  if (!word) return false;
  const endsNounPhrase = followsDeterminer(mention) && getNextWord(mention)?.tag !== 'noun';
  const isName = isKnownName(word.form) || (isCapitalized(word) && !startsClause(word));
  const isUnambiguous = isName || getRarity(word.lemma) >= MIN_UNAMBIGUOUS_RARITY;
  return isUnambiguous || endsNounPhrase || isTaggedAsNoun(word) || isGerund(word);
}

function isOutsideEnglish({ entry }: Mention): boolean {
  return entry.language !== 'en';
}

function* matchTerms(corpus: Corpus, { terms, topics }: Facet): Task<Matches> {
  let mentions: Mention[] = [];
  for (const term of terms) {
    const termMentions = yield* findMentions(corpus, term);
    const stemMentions = isKnownName(term) ? [] : yield* findMentions(corpus, stemWord(term));
    mentions = mentions.concat(
      yield* filterInBatches(termMentions, topics.length > 0 ? isOutsideEnglish : isSubjectMention),
      yield* filterInBatches(stemMentions, isOutsideEnglish),
    );
  }
  return yield* groupByEntry(mentions);
}

/** Returns the entries that have `facet`, in groups of equal weight. */
function* matchFacet(
  { corpus, evidenceByTitle }: TopicIndex,
  facet: Facet,
): Task<{ weight: number; matches: Matches }[]> {
  const evidenceList = facet.topics
    .flatMap((topic) => [topic.title, ...topic.includedTitles])
    .flatMap((title) => evidenceByTitle.get(title) ?? []);
  // A weak keyword is strong for the thread that is named after it.
  const hasThreadWord = ({ topic, hits }: TopicEvidence) =>
    topic.domain !== null &&
    hits.some((hit) => facet.terms.includes(getFirstWord(hit)?.form ?? ''));
  const matched = yield* filterInBatches(
    evidenceList,
    (evidence) => isTopicMatch(evidence) || hasThreadWord(evidence),
  );
  return [
    {
      weight: facet.weight,
      matches: yield* mergeMatches(yield* toMatches(matched), yield* matchTerms(corpus, facet)),
    },
    { weight: facet.weight * WEAK_EVIDENCE_FACTOR, matches: yield* toMatches(evidenceList) },
  ];
}

/** Returns the entries of `index` by the summed weight of the `facets` that they have. */
export function* matchFacets(
  index: TopicIndex,
  facets: readonly Facet[],
): Task<Pick<Candidate, 'matches' | 'possibleMatches'>> {
  const results = new Map<CorpusEntry, { weight: number; mentions: Mention[] }>();
  const groups = [];
  for (const facet of facets) groups.push(...(yield* matchFacet(index, facet)));
  for (const group of groups.sort((first, second) => second.weight - first.weight)) {
    yield* visitInBatches(group.matches, ([entry, mentions]) => {
      const result = results.get(entry) ?? { weight: 0, mentions: [] };
      // A word counts once, although the name and the tagged entries can both supply it.
      const newMentions = mentions.filter(
        (mention) => !result.mentions.some((other) => areOverlapping(mention, other)),
      );
      if (newMentions.length === 0) return;
      results.set(entry, {
        weight: result.weight + group.weight,
        mentions: result.mentions.concat(newMentions),
      });
    });
  }
  const matches: Matches = new Map();
  const possibleMatches: Matches = new Map();
  yield* visitInBatches(results, ([entry, { weight, mentions }]) => {
    if (weight >= MIN_MATCH_WEIGHT) matches.set(entry, mentions);
    else if (weight >= MIN_POSSIBLE_WEIGHT) possibleMatches.set(entry, mentions);
  });
  return { matches, possibleMatches };
}
