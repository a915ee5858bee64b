import { minBy } from 'es-toolkit';

import { getRarity, getWordClass, type WordClass } from '../../analysis/lexicon';
import { hasNounContext, isGerund, isTaggedAsNoun } from '../../analysis/noun-context';
import { getShare } from '../../analysis/share';
import { isCapitalized, type Word } from '../../analysis/tokens';
import { parseWordSet } from '../../analysis/word-list';
import type { Corpus, Mention } from '../corpus';
import { followsDeterminer } from '../determiners';
import { getFirstWord, getNextWord, getPreviousWord, hasForm } from '../mentions';
import { CONVENTIONAL_NAMES } from '../people/name-vocabulary';
import { isEverydayWord, EVERYDAY_STEMS, OCCASION_NOUNS, PURSUIT_VERBS } from './everyday-words';

/** The prepositions that join a compound in the Romance languages. */
export const COMPOUND_LINKERS = parseWordSet('de d di');

/** What each class of noun adds to the rarity of a word. A class that is absent is no subject. */
const BONUS_BY_WORD_CLASS: Partial<Record<WordClass, number>> = {
  pursuit: 3,
  act: 0,
  animal: 0,
  artifact: 0,
  plant: 0,
  properName: 0,
  placeName: 0,
  group: -0.5,
  event: -1,
  food: -1,
  communication: -1,
  cognition: -1,
  person: -1,
  possession: -1,
  process: -1,
  state: -1,
  substance: -1,
  location: -1.5,
  object: -1.5,
  body: -2,
};
/** Added in proportion to the mentions with a context such as "X class" or "practised X". */
const PURSUIT_CONTEXT_BONUS = 3;
/**
 * A long journal repeats nouns by chance. Each doubling of its words per entry that mentions the
 * noun, beyond REFERENCE_WORD_COUNT, costs SPARSITY_PENALTY.
 */
const REFERENCE_WORD_COUNT = 150;
const SPARSITY_PENALTY = 0.6;
/** Without frequency data, a stem's length stands for its rarity: frequent words are short. */
const STEM_BASE_RARITY = 11;
const STEM_RARITY_PER_LETTER = 0.35;
const MAX_STEM_RARITY = 14;
/** The gerund of a more frequent verb, such as "worrying", is no subject by itself. */
const MIN_GERUND_RARITY = 12;
const MIN_TERM_LENGTH = 3;
const NON_NOUN_PATTERN = /^\d|(?:ed|ly|ish|est)$/;

function hasPursuitContext(mention: Mention): boolean {
  const previousWord = getPreviousWord(mention);
  if (hasForm(previousWord, COMPOUND_LINKERS)) {
    return hasForm(getPreviousWord(mention, 2), OCCASION_NOUNS);
  }
  return (
    hasForm(getNextWord(mention), OCCASION_NOUNS) || PURSUIT_VERBS.has(previousWord?.lemma ?? '')
  );
}

function isEnglishNounMention(mention: Mention, word: Word, term: string): boolean {
  // The tagger's guess for a gerund or an unknown word needs the support of its neighbours.
  const isGuess = isGerund(word) || !getWordClass(term);
  if (
    isGuess &&
    !hasNounContext(mention.entry.words, mention.wordIndex) &&
    !hasPursuitContext(mention)
  ) {
    return false;
  }
  if (getWordClass(term) === 'pursuit') return true;
  if (isGerund(word)) {
    return (
      word.form === term &&
      (followsDeterminer(mention) || getRarity(toGerundBase(word)) >= MIN_GERUND_RARITY)
    );
  }
  // The singular of a name that ends in "s" is no word.
  const isName = !!getPreviousWord(mention) && isCapitalized(word) && word.form !== term;
  return !isName && word.lemma === term && (isTaggedAsNoun(word) || hasPursuitContext(mention));
}

/** Returns the verb of a gerund, which the tagger leaves inflected unless it tags it as a verb. */
function toGerundBase({ form, lemma }: Word): string {
  const stem = form.slice(0, -'ing'.length);
  return minBy([lemma, stem, `${stem}e`, stem.replace(/(.)\1$/, '$1')], getRarity) ?? lemma;
}

/** Returns true when `mention` shows the index term `term` in use as a noun. */
export function isNounMention(mention: Mention, term: string): boolean {
  const word = getFirstWord(mention);
  if (!word) return false;
  const previousWord = getPreviousWord(mention);
  switch (mention.entry.language) {
    case 'en':
      return isEnglishNounMention(mention, word, term);
    case 'de':
      return word.lemma === term && previousWord !== undefined && isCapitalized(word);
    default:
      return word.lemma === term && (hasPursuitContext(mention) || followsDeterminer(mention));
  }
}

/** Returns the rarity of `term`, adjusted for its class. Returns 0 when it is never a subject. */
export function getTermSpecificity(term: string, isEnglish: boolean): number {
  if (term.length < MIN_TERM_LENGTH || CONVENTIONAL_NAMES.has(term) || OCCASION_NOUNS.has(term)) {
    return 0;
  }
  if (!isEnglish) {
    const rarity = Math.min(
      MAX_STEM_RARITY,
      STEM_BASE_RARITY + term.length * STEM_RARITY_PER_LETTER,
    );
    return EVERYDAY_STEMS.has(term) ? 0 : rarity;
  }
  if (isEverydayWord(term)) return 0;
  const wordClass = getWordClass(term);
  if (!wordClass) return NON_NOUN_PATTERN.test(term) ? 0 : getRarity(term);
  const bonus = BONUS_BY_WORD_CLASS[wordClass];
  return bonus === undefined ? 0 : getRarity(term) + bonus;
}

/** Returns what its usage adds to the specificity of a subject that `entryCount` entries mention. */
export function getUsageBonus(
  corpus: Corpus,
  sample: readonly Mention[],
  entryCount: number,
): number {
  const sparsity = Math.max(0, Math.log2(corpus.wordCount / entryCount / REFERENCE_WORD_COUNT));
  return PURSUIT_CONTEXT_BONUS * getShare(sample, hasPursuitContext) - SPARSITY_PENALTY * sparsity;
}
