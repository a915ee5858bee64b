import { getThreadNameKey } from '@weft/domain';

import { toSingular } from '../../analysis/english-tagger';
import { getRarity } from '../../analysis/lexicon';
import type { Word } from '../../analysis/tokens';
import { parseWordSet } from '../../analysis/word-list';
import type { Task } from '../../scheduling/task-runner';
import type { Taxonomy, Topic } from '../../taxonomy/taxonomy';
import type { Mention } from '../corpus';
import { createTextCorpus } from '../corpus-loader';
import { areOverlapping, getNextWord } from '../mentions';
import { GIVEN_NAMES } from '../people/given-names';
import { isKnownName } from '../people/name-usage';
import { isEverydayWord, OCCASION_NOUNS } from '../phrases/everyday-words';
import { findKeywordHits } from '../topics/keyword-hits';
import { isBroadTopic } from '../topics/topic-evidence';

/** One part of a thread's name: "Trip to Japan" has the topic Travel and the word "Japan". */
export interface Facet {
  topics: readonly Topic[];
  /** The index terms of the word. With `topics`, English text matches them only as keywords. */
  terms: readonly string[];
  /** An entry belongs to the thread when the weights of the facets that it has sum to 1. */
  weight: number;
}

/** Words of a thread's name that say nothing about its subject. */
const FILLER_WORDS = parseWordSet(`
  life journey journal diary log note thought stuff thing time day progress update adventure story
  plan planning goal idea moment memory reflection learning new big little own daily personal misc
  general other random everything remember lose care find get make
`);
const MIN_SUFFICIENT_RARITY = 12;
const LIST_PATTERN = / and | & |[,/+]/i;
const MAX_LIST_WORD_COUNT = 3;

function isSubjectWord({ tag, form, lemma }: Word, wordCount: number): boolean {
  // Without a sentence around them, "Will" and "Mia" are tagged as function words.
  const isFunctionWord = tag === 'function' && wordCount > 1 && !GIVEN_NAMES.has(form);
  if (isFunctionWord || /^\d+$/.test(form)) return false;
  return !FILLER_WORDS.has(lemma) && !FILLER_WORDS.has(form) && !OCCASION_NOUNS.has(form);
}

/** In "Dad's health", "Dad" is not the subject by itself. */
function isPossessor(mention: Mention): boolean {
  return getNextWord(mention)?.form === "'s";
}

function isDistinctive({ form, lemma }: Word): boolean {
  return isKnownName(form) || (getRarity(lemma) >= MIN_SUFFICIENT_RARITY && !isEverydayWord(lemma));
}

/** Returns the facets of `text`, which is the name or the description of a thread. */
export function* findFacets(text: string, taxonomy: Taxonomy): Task<Facet[]> {
  const titledTopic = taxonomy.topicsByNameKey.get(getThreadNameKey(text));
  if (titledTopic)
    return [
      { topics: [titledTopic], terms: [text.toLowerCase().replace(/^(?:the|my) /, '')], weight: 1 },
    ];

  const [entry] = (yield* createTextCorpus(text)).entries;
  if (!entry) return [];
  const hits = (yield* findKeywordHits(entry, taxonomy)).filter(
    (hit) => hit.keyword.strongTopics.length > 0,
  );
  const parts = hits.map((hit) => ({
    topics: hit.keyword.strongTopics,
    terms: [hit.keyword.terms.join(' ')],
    isSufficient: !isPossessor(hit) && !hit.keyword.strongTopics.some(isBroadTopic),
  }));
  entry.words.forEach((word, wordIndex) => {
    const mention = { entry, wordIndex, wordCount: 1 };
    if (
      !isSubjectWord(word, entry.words.length) ||
      hits.some((hit) => areOverlapping(hit, mention))
    ) {
      return;
    }
    const terms = [
      ...new Set([word.form, entry.language === 'en' ? word.lemma : toSingular(word.form)]),
    ];
    parts.push({ topics: [], terms, isSufficient: !isPossessor(mention) && isDistinctive(word) });
  });
  // Each item of a list, as in "Friends and family", suffices.
  const sharedWeight =
    LIST_PATTERN.test(text) && entry.words.length <= MAX_LIST_WORD_COUNT ? 1 : 1 / parts.length;
  return parts.map(({ topics, terms, isSufficient }) => ({
    topics,
    terms,
    weight: isSufficient ? 1 : sharedWeight,
  }));
}
