import { startsClause, type Word } from '../../analysis/tokens';
import type { Task } from '../../scheduling/task-runner';
import type { Keyword, KeywordNode, KeywordPattern, Taxonomy } from '../../taxonomy/taxonomy';
import type { CorpusEntry, Mention } from '../corpus';
import { getDeterminerKind } from '../determiners';

export interface KeywordHit extends Mention {
  keyword: Keyword;
}

const NUMBER_TERM = '#';
const WORDS_PER_CHECKPOINT = 500;

export function hasRequiredTag({ requiredTag }: KeywordPattern, { tag }: Word): boolean {
  if (requiredTag === null || requiredTag === tag) return true;
  return requiredTag === 'noun' && (tag === 'properNoun' || tag === 'untagged');
}

function findChild({ children }: KeywordNode, term: string): KeywordNode | undefined {
  return children?.get(term);
}

/** Appends the keywords under `node` to `hits`. `node` matches `wordCount` words from `wordIndex`. */
function collectHits(node: KeywordNode | undefined, mention: Mention, hits: KeywordHit[]): void {
  if (!node) return;
  const { entry, wordIndex, wordCount } = mention;
  for (const keyword of node.keywords) hits.push({ entry, wordIndex, wordCount, keyword });
  const word = entry.words[wordIndex + wordCount];
  if (!node.children || !word || (wordCount > 0 && startsClause(word))) return;
  const longerMention = { entry, wordIndex, wordCount: wordCount + 1 };
  collectHits(findChild(node, word.form), longerMention, hits);
  if (word.lemma !== word.form) collectHits(findChild(node, word.lemma), longerMention, hits);
  if (word.tag === 'number') collectHits(findChild(node, NUMBER_TERM), longerMention, hits);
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
  let hiddenStart = 0;
  let hiddenEnd = 0;
  let wordIndex = -1;
  for (const word of entry.words) {
    if (++wordIndex % WORDS_PER_CHECKPOINT === 0) yield;
    if (!findChild(keywordTrie, word.form) && !findChild(keywordTrie, word.lemma)) continue;
    const wordHits: KeywordHit[] = [];
    collectHits(keywordTrie, { entry, wordIndex, wordCount: 0 }, wordHits);
    if (wordHits.length > 1) wordHits.sort((first, second) => second.wordCount - first.wordCount);
    for (const hit of wordHits) {
      const { strongTopics, weakTopics } = hit.keyword;
      const end = wordIndex + hit.wordCount;
      const isHidden = end < hiddenEnd || (end === hiddenEnd && wordIndex > hiddenStart);
      if (isHidden || !hasRequiredTag(hit.keyword, word)) continue;
      if (strongTopics.length > 0 || weakTopics.length === 0) {
        hiddenStart = wordIndex;
        hiddenEnd = end;
      }
      if (!isThirdParty(hit)) hits.push(hit);
    }
  }
  return hits;
}
