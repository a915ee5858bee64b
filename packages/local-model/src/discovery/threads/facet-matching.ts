import { getRarity } from '../../analysis/lexicon';
import { filterInBatches, type Task, visitInBatches } from '../../scheduling/task-runner';
import type { Candidate } from '../candidate';
import { type Corpus, type CorpusEntry, findMentions, type Mention } from '../corpus';
import {
  areOverlapping,
  getFirstWord,
  groupByEntry,
  type Matches,
  mergeMatches,
} from '../mentions';
import { isGerund } from '../phrases/noun-usage';
import {
  isBroadTopic,
  isTopicMatch,
  toMatches,
  type TopicEvidence,
} from '../topics/topic-evidence';
import type { TopicIndex } from '../topics/topic-index';
import type { Facet } from './thread-facets';

/** Slightly under 1, so that three facets of a third each suffice. */
const MIN_MATCH_WEIGHT = 0.99;
const MIN_POSSIBLE_WEIGHT = 0.4;
/** A more frequent word is another word when it is a verb: "the sun rose" is not about Rose. */
const MIN_VERB_RARITY = 12;

function isSubjectMention(mention: Mention): boolean {
  const word = getFirstWord(mention);
  return (
    !!word && (word.tag !== 'verb' || isGerund(word) || getRarity(word.lemma) >= MIN_VERB_RARITY)
  );
}

function* matchTerms(corpus: Corpus, terms: readonly string[]): Task<Matches> {
  let mentions: Mention[] = [];
  for (const term of terms) {
    mentions = mentions.concat(
      yield* filterInBatches(yield* findMentions(corpus, term), isSubjectMention),
    );
  }
  return yield* groupByEntry(mentions);
}

function* matchTopics({ evidenceByTitle }: TopicIndex, { topics, terms }: Facet): Task<Matches> {
  // A weak keyword is strong for the thread that is named after it.
  const hasThreadWord = ({ topic, hits }: TopicEvidence) =>
    !isBroadTopic(topic) && hits.some((hit) => terms.includes(getFirstWord(hit)?.form ?? ''));
  const evidenceList = topics
    .flatMap((topic) => [topic.title, ...topic.includedTitles])
    .flatMap((title) => evidenceByTitle.get(title) ?? []);
  return yield* toMatches(
    yield* filterInBatches(
      evidenceList,
      (evidence) => isTopicMatch(evidence) || hasThreadWord(evidence),
    ),
  );
}

/** Returns the entries of `index` by the summed weight of the `facets` that they have. */
export function* matchFacets(
  index: TopicIndex,
  facets: readonly Facet[],
): Task<Pick<Candidate, 'matches' | 'possibleMatches'>> {
  const results = new Map<CorpusEntry, { weight: number; mentions: Mention[] }>();
  for (const facet of [...facets].sort((first, second) => second.weight - first.weight)) {
    const facetMatches = yield* facet.topics.length > 0
      ? matchTopics(index, facet)
      : matchTerms(index.corpus, facet.terms);
    yield* visitInBatches(facetMatches, ([entry, mentions]) => {
      const result = results.get(entry) ?? { weight: 0, mentions: [] };
      // A word counts once, although the name and the tagged entries can both supply it.
      const newMentions = mentions.filter(
        (mention) => !result.mentions.some((other) => areOverlapping(mention, other)),
      );
      if (newMentions.length === 0) return;
      results.set(entry, {
        weight: result.weight + facet.weight,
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
