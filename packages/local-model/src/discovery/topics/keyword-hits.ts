import { isUsedAsNoun } from '../../analysis/noun-context';
import { startsClause } from '../../analysis/tokens';
import type { Task } from '../../scheduling/task-runner';
import type { Keyword, KeywordNode, KeywordPattern, Taxonomy } from '../../taxonomy/taxonomy';
import type { CorpusEntry, Mention } from '../corpus';
import { getDeterminerKind } from '../determiners';

export interface KeywordHit extends Mention {
  keyword: Keyword;
}

const NUMBER_TERM = '#';
const WORDS_PER_CHECKPOINT = 500;

export function hasRequiredTag(
  { requiredTag }: KeywordPattern,
  { entry, wordIndex }: Mention,
): boolean {
  if (requiredTag === 'noun') return isUsedAsNoun(entry.words, wordIndex);
  return requiredTag === null || requiredTag === entry.words[wordIndex]?.tag;
}

/** Appends the keywords that continue `node`, which matches `wordCount` words from `wordIndex`. */
function collectHits(
  node: KeywordNode | undefined,
  entry: CorpusEntry,
  wordIndex: number,
  wordCount: number,
  hits: KeywordHit[],
): void {
  if (!node) return;
  const { children, keywords } = node;
  const word = entry.words[wordIndex + wordCount];
  if (children && word && (wordCount === 0 || !startsClause(word))) {
    const otherTerm = word.tag === 'number' ? NUMBER_TERM : word.lemma;
    collectHits(children.get(word.form), entry, wordIndex, wordCount + 1, hits);
    if (otherTerm !== word.form) {
      collectHits(children.get(otherTerm), entry, wordIndex, wordCount + 1, hits);
    }
  }
  if (keywords.length === 0) return;
  for (const keyword of keywords) hits.push({ entry, wordIndex, wordCount, keyword });
}

/** "Her mum" and "a dog" are not the writer's. */
function isThirdParty(hit: KeywordHit): boolean {
  return (
    getDeterminerKind(hit) === 'other' &&
    hit.keyword.strongTopics.some((topic) => topic.category === 'individual')
  );
}

/**
 * Returns the keywords of `taxonomy` in `entry`, in order. A strong keyword or an idiom hides the
 * shorter keywords inside it, so "work out" is no evidence of work.
 */
export function* findKeywordHits(
  entry: CorpusEntry,
  { keywordTrie }: Taxonomy,
): Task<KeywordHit[]> {
  const hits: KeywordHit[] = [];
  if (entry.language !== 'en' && entry.language !== 'undetermined') return hits;
  const wordHits: KeywordHit[] = [];
  let hiddenStart = 0;
  let hiddenEnd = 0;
  for (let wordIndex = 0; wordIndex < entry.words.length; wordIndex++) {
    if (wordIndex % WORDS_PER_CHECKPOINT === 0) yield;
    collectHits(keywordTrie, entry, wordIndex, 0, wordHits);
    if (wordHits.length === 0) continue;
    if (wordHits.length > 1) wordHits.sort((first, second) => second.wordCount - first.wordCount);
    for (const hit of wordHits.splice(0)) {
      const { strongTopics, weakTopics } = hit.keyword;
      const end = wordIndex + hit.wordCount;
      const isHidden = end < hiddenEnd || (end === hiddenEnd && wordIndex > hiddenStart);
      if (isHidden || !hasRequiredTag(hit.keyword, hit)) continue;
      if (strongTopics.length > 0 || weakTopics.length === 0) {
        hiddenStart = wordIndex;
        hiddenEnd = end;
      }
      if (!isThirdParty(hit)) hits.push(hit);
    }
  }
  return hits;
}
