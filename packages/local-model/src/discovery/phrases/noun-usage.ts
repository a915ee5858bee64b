import { getRarity, getWordClass, type WordClass } from '../../analysis/lexicon';
import { getShare } from '../../analysis/share';
import { isCapitalized, type Word } from '../../analysis/tokens';
import { parseWordSet } from '../../analysis/word-list';
import type { Mention } from '../corpus';
import { followsDeterminer } from '../determiners';
import { getFirstWord, getNextWord, getPreviousWord, hasForm } from '../mentions';
import { CONVENTIONAL_NAMES } from '../people/name-vocabulary';
import {
  EVERYDAY_ENGLISH_WORDS,
  EVERYDAY_STEMS,
  OCCASION_NOUNS,
  PURSUIT_VERBS,
} from './everyday-words';

/** The prepositions that join a compound in the Romance languages. */
export const COMPOUND_LINKERS = parseWordSet('de d di');

/** What each class of noun adds to the rarity of a word. A class that is absent is no subject. */
const BONUS_BY_WORD_CLASS: Partial<Record<WordClass, number>> = {
  pursuit: 2,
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
/** Without frequency data, a stem's length stands for its rarity: frequent words are short. */
const STEM_BASE_RARITY = 10.5;
const STEM_RARITY_PER_LETTER = 0.5;
const MAX_STEM_RARITY = 14;
/** A gerund that the lexicon does not list as a noun needs a verb of this rarity. */
const MIN_GERUND_RARITY = 12;
const WORDS_BEFORE_VERB = parseWordSet(
  `i he she we they you it who which am 'm im are were be been keep kept not so very too`,
);
const WORDS_AFTER_VERB = parseWordSet('the a an my his me him them us myself been');
const MIN_TERM_LENGTH = 3;
const NON_NOUN_PATTERN = /^\d|(?:ed|ly|ish|est)$/;

function hasPursuitContext(mention: Mention): boolean {
  const previousWord = getPreviousWord(mention);
  if (hasForm(previousWord, COMPOUND_LINKERS))
    return hasForm(getPreviousWord(mention, 2), OCCASION_NOUNS);
  return (
    hasForm(getNextWord(mention), OCCASION_NOUNS) || PURSUIT_VERBS.has(previousWord?.lemma ?? '')
  );
}

export function isGerund({ form }: Word): boolean {
  return form.endsWith('ing');
}

export function isTaggedAsNoun({ tag }: Word): boolean {
  return tag === 'noun' || tag === 'properNoun' || tag === 'untagged';
}

/** Returns true when `mention` shows the index term `term` in use as a noun. */
export function isNounMention(mention: Mention, term: string): boolean {
  const word = getFirstWord(mention);
  if (!word) return false;
  const previousWord = getPreviousWord(mention);
  switch (mention.entry.language) {
    case 'en':
      if (
        hasForm(previousWord, WORDS_BEFORE_VERB) ||
        hasForm(getNextWord(mention), WORDS_AFTER_VERB)
      )
        return false;
      // The singular of a name that ends in "s" is no word.
      if (previousWord && isCapitalized(word) && word.form !== term) return false;
      if (!isGerund(word)) return word.lemma === term && isTaggedAsNoun(word);
      return (
        word.form === term && (!!getWordClass(term) || getRarity(word.lemma) >= MIN_GERUND_RARITY)
      );
    case 'de':
      return word.lemma === term && previousWord !== undefined && isCapitalized(word);
    default:
      return word.lemma === term && (hasPursuitContext(mention) || followsDeterminer(mention));
  }
}

/** Returns the rarity of `term`, adjusted for its class. Returns 0 when it is never a subject. */
export function getTermSpecificity(term: string, isEnglish: boolean): number {
  if (term.length < MIN_TERM_LENGTH || CONVENTIONAL_NAMES.has(term) || OCCASION_NOUNS.has(term))
    return 0;
  if (!isEnglish) {
    const rarity = Math.min(
      MAX_STEM_RARITY,
      STEM_BASE_RARITY + term.length * STEM_RARITY_PER_LETTER,
    );
    return EVERYDAY_STEMS.has(term) ? 0 : rarity;
  }
  if (EVERYDAY_ENGLISH_WORDS.has(term)) return 0;
  const wordClass = getWordClass(term);
  if (!wordClass) return NON_NOUN_PATTERN.test(term) ? 0 : getRarity(term);
  const bonus = BONUS_BY_WORD_CLASS[wordClass];
  return bonus === undefined ? 0 : getRarity(term) + bonus;
}

/** Returns what the contexts in `sample` add to the specificity of its term or compound. */
export function getContextBonus(sample: readonly Mention[]): number {
  return PURSUIT_CONTEXT_BONUS * getShare(sample, hasPursuitContext);
}
