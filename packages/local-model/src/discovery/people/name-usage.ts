import { getWordClass } from '../../analysis/lexicon';
import { isUsedAsNoun } from '../../analysis/noun-context';
import { getShare } from '../../analysis/share';
import { followsSubject, isCapitalized } from '../../analysis/tokens';
import { parseWordSet } from '../../analysis/word-list';
import type { Mention } from '../corpus';
import { followsDeterminer } from '../determiners';
import { getFirstWord, getNextWord, getPreviousWord, hasForm, isMostlyEnglish } from '../mentions';
import { GIVEN_NAMES } from './given-names';
import {
  HONORIFICS,
  PLACE_PREPOSITIONS,
  WORDS_AFTER_PERSON,
  WORDS_BEFORE_PERSON,
} from './name-vocabulary';

/** How the writer uses a word as a name. */
export interface NameUsage {
  kind: 'person' | 'name';
  /** Distinguishes the name from an ordinary word with the same spelling, such as "will". */
  isNameMention: (mention: Mention) => boolean;
}

const CONJUNCTIONS = parseWordSet('and y und et e');
const FIRST_PERSON_PRONOUNS = parseWordSet('i me yo ich moi eu io');
const MIN_EVIDENCE_COUNT = 2;
/** A capitalized word is a person when this share of its mentions has a person's context. */
const MIN_PERSON_CONTEXT_SHARE = 0.15;
/** A word without the evidence of capitals needs this share. */
const MIN_UNCAPITALIZED_CONTEXT_SHARE = 0.3;
const MAX_DETERMINER_SHARE = 0.2;
/** A name that follows a determiner in this share of its mentions is no person. */
const MIN_ARTICLE_SHARE = 0.5;
/** A name can be this many times less frequent than the ordinary word with its spelling. */
const MAX_LOWER_CASE_RATIO = 2;

/** Returns true when `form` is a given name, or the lexicon lists it as a proper noun only. */
export function isKnownName(form: string): boolean {
  const wordClass = getWordClass(form);
  return GIVEN_NAMES.has(form) || wordClass === 'properName' || wordClass === 'placeName';
}

/** Returns true when the word `form` has a meaning besides being a name. */
function isOrdinaryWordForm(form: string, sample: readonly Mention[]): boolean {
  if (!isMostlyEnglish(sample)) return !sample.every(isCapitalizedMention);
  return (
    !isKnownName(form) &&
    sample.some((mention) => getWordClass(getFirstWord(mention)?.lemma ?? form))
  );
}

function isCapitalizedMention(mention: Mention): boolean {
  const word = getFirstWord(mention);
  return word !== undefined && isCapitalized(word);
}

/** German capitalizes every noun, so its capitals are no evidence. */
function isCapitalizedMidClause(mention: Mention): boolean {
  return (
    mention.entry.language !== 'de' && !!getPreviousWord(mention) && isCapitalizedMention(mention)
  );
}

function hasDeterminer(mention: Mention): boolean {
  const previousWord = getPreviousWord(mention);
  return (
    followsDeterminer(mention) ||
    (previousWord?.tag === 'adjective' && !hasForm(previousWord, WORDS_BEFORE_PERSON))
  );
}

function hasPersonContext(mention: Mention): boolean {
  const previousWord = getPreviousWord(mention);
  const nextWord = getNextWord(mention);
  return (
    hasForm(previousWord, WORDS_BEFORE_PERSON) ||
    hasForm(previousWord, HONORIFICS) ||
    hasForm(nextWord, WORDS_AFTER_PERSON) ||
    nextWord?.form === "'s" ||
    (hasForm(nextWord, CONJUNCTIONS) && hasForm(getNextWord(mention, 2), FIRST_PERSON_PRONOUNS))
  );
}

function isAgent(mention: Mention): boolean {
  const nextWord = getNextWord(mention);
  return !getPreviousWord(mention) && nextWord?.tag === 'verb' && followsSubject(nextWord);
}

/** Decides whether one mention of a name that is also an ordinary word is the name. */
function isHomonymName(mention: Mention, usesCapitals: boolean): boolean {
  if (isCapitalizedMidClause(mention)) return true;
  if (usesCapitals ? !isCapitalizedMention(mention) : hasDeterminer(mention)) return false;
  const tag = getFirstWord(mention)?.tag;
  return (
    (tag !== 'function' && tag !== 'verb') ||
    followsSubject(getNextWord(mention)) ||
    hasPersonContext(mention)
  );
}

function performsAction(mention: Mention): boolean {
  return (
    hasForm(getNextWord(mention), WORDS_AFTER_PERSON) &&
    isUsedAsNoun(mention.entry.words, mention.wordIndex)
  );
}

/** Returns true when `sample` uses a word without informative capitals as it would use a name. */
function isUsedAsPerson(sample: readonly Mention[], isOrdinaryWord: boolean): boolean {
  if (isOrdinaryWord && sample.filter(performsAction).length < MIN_EVIDENCE_COUNT) return false;
  const contexts = sample.filter(
    (mention) => hasPersonContext(mention) || (!isOrdinaryWord && isAgent(mention)),
  );
  // A single mention is no subject, but it can be another name of one.
  const minContextCount = Math.max(
    Math.min(MIN_EVIDENCE_COUNT, sample.length),
    sample.length * MIN_UNCAPITALIZED_CONTEXT_SHARE,
  );
  return (
    contexts.length >= minContextCount && getShare(sample, hasDeterminer) <= MAX_DETERMINER_SHARE
  );
}

/** Returns true when the writer capitalizes the word of `sample` where grammar does not require it. */
function hasInformativeCapitals(sample: readonly Mention[]): boolean {
  const capitalCount = sample.filter(isCapitalizedMidClause).length;
  const lowerCaseCount = sample.filter((mention) => !isCapitalizedMention(mention)).length;
  if (capitalCount < MIN_EVIDENCE_COUNT) return capitalCount > lowerCaseCount;
  return lowerCaseCount <= capitalCount * MAX_LOWER_CASE_RATIO;
}

function hasPlaceContext(mention: Mention): boolean {
  return hasForm(getPreviousWord(mention), PLACE_PREPOSITIONS) && !hasPersonContext(mention);
}

/** Classifies the word `form` from a `sample` of its mentions. Returns null when it is no name. */
export function classifyName(form: string, sample: readonly Mention[]): NameUsage | null {
  if (GIVEN_NAMES.has(form)) return { kind: 'person', isNameMention: () => true };
  const usesCapitals = hasInformativeCapitals(sample);
  const isOrdinaryWord = isOrdinaryWordForm(form, sample);
  if (!usesCapitals && !isUsedAsPerson(sample, isOrdinaryWord)) return null;
  const takesArticle = getShare(sample, followsDeterminer) >= MIN_ARTICLE_SHARE;
  // The phrase stage judges a capitalized ordinary word, as in "the Council".
  if (isOrdinaryWord && takesArticle) return null;

  const personShare = getShare(sample, hasPersonContext);
  const isPerson =
    !takesArticle &&
    personShare >= MIN_PERSON_CONTEXT_SHARE &&
    personShare > getShare(sample, hasPlaceContext);
  return {
    kind: isPerson ? 'person' : 'name',
    isNameMention: (mention) => !isOrdinaryWord || isHomonymName(mention, usesCapitals),
  };
}
