import { upperFirst } from 'es-toolkit';

import { getWordClass } from '../../analysis/lexicon';
import type { Mention } from '../corpus';
import { getDeterminerKind } from '../determiners';
import { findMode, getMentionText, getNextWord } from '../mentions';

/** A title has a determiner when this share of the mentions is definite or possessive. */
const MIN_DEFINITE_SHARE = 0.6;

function isDefinite(mention: Mention): boolean {
  const kind = getDeterminerKind(mention);
  // In "the pottery class", the article belongs to "class".
  return kind !== undefined && kind !== 'other' && getNextWord(mention)?.tag !== 'noun';
}

function findUsualText(mentions: readonly Mention[]): string | undefined {
  return findMode(mentions.map(getMentionText).map(upperFirst))?.value;
}

/** Returns a title in the writer's usual words, such as "Kintsugi", "The boat" or "El huerto". */
export function formatPhraseTitle(sample: readonly Mention[]): string {
  const bareTitle = findUsualText(sample) ?? '';
  const definiteMentions = sample.filter(isDefinite);
  const isPursuit = getWordClass(bareTitle.toLowerCase()) === 'pursuit';
  if (isPursuit || definiteMentions.length < sample.length * MIN_DEFINITE_SHARE) return bareTitle;
  const mentionsWithDeterminer = definiteMentions
    // A German determiner is inflected for its case in the sentence.
    .filter(
      (mention) => mention.entry.language !== 'de' && getDeterminerKind(mention) !== 'contracted',
    )
    .map(({ entry, wordIndex, wordCount }) => ({
      entry,
      wordIndex: wordIndex - 1,
      wordCount: wordCount + 1,
    }));
  return findUsualText(mentionsWithDeterminer) ?? bareTitle;
}
