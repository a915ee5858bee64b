import { upperFirst } from 'es-toolkit';

import { getWordClass } from '../../analysis/lexicon';
import { isCapitalized, type Word } from '../../analysis/tokens';
import { filterInBatches, type Task } from '../../scheduling/task-runner';
import { type Candidate, createTermCandidate } from '../candidate';
import { type Corpus, findMentions, type Mention } from '../corpus';
import {
  findMode,
  getFirstWord,
  getMentionText,
  getNextWord,
  getPreviousWord,
  groupByEntry,
  hasForm,
  sampleEvenly,
} from '../mentions';
import { classifyName, isKnownName } from './name-usage';
import { CONVENTIONAL_NAMES, HONORIFICS } from './name-vocabulary';

export const PERSON_WEIGHT = 1;
const OTHER_NAME_WEIGHT = 0.9;
/** A title has the full name when this share of the mentions has it. */
const MIN_FULL_NAME_SHARE = 0.5;

function isNamePart(word: Word | undefined): boolean {
  if (!word || word.tag === 'function' || CONVENTIONAL_NAMES.has(word.form)) return false;
  return word.separator !== '.' && isCapitalized(word);
}

/** Extends "Patel" to "Dr Patel", and "New" to "New York". */
function extendToFullName(mention: Mention): Mention {
  const hasInformativeCapitals = mention.entry.language !== 'de';
  const previousWord = getPreviousWord(mention);
  const prefixCount = Number(
    hasForm(previousWord, HONORIFICS) || (hasInformativeCapitals && isNamePart(previousWord)),
  );
  const suffixCount = Number(hasInformativeCapitals && isNamePart(getNextWord(mention)));
  return {
    entry: mention.entry,
    wordIndex: mention.wordIndex - prefixCount,
    wordCount: 1 + prefixCount + suffixCount,
  };
}

/** Returns null for the common part of several names, such as "Street", unless it is a surname. */
function formatName(sample: readonly Mention[], isPerson: boolean): string | null {
  const fullName = findMode(sample.map(extendToFullName).map(getMentionText).map(upperFirst));
  const isUsual = fullName !== undefined && fullName.count >= sample.length * MIN_FULL_NAME_SHARE;
  const name = isUsual ? fullName : isPerson ? findMode(sample.map(getMentionText)) : undefined;
  return name?.value.split(' ').map(upperFirst).join(' ') ?? null;
}

/** Returns the mentions of `form` with a possessive "s" and no apostrophe, as in "at priyas". */
function* findBarePossessives(corpus: Corpus, form: string): Task<Mention[]> {
  const possessiveForm = `${form}s`;
  const isUnambiguous =
    (isKnownName(form) || !getWordClass(form)) &&
    !isKnownName(possessiveForm) &&
    !getWordClass(possessiveForm);
  return isUnambiguous ? yield* findMentions(corpus, possessiveForm) : [];
}

/** Returns a candidate when the writer uses `term` as a proper noun, and null otherwise. */
export function* findNameCandidate(
  corpus: Corpus,
  term: string,
  termMentions: readonly Mention[],
): Task<Candidate | null> {
  if (term.length < 2 || CONVENTIONAL_NAMES.has(term) || HONORIFICS.has(term)) return null;
  const formMentions = yield* filterInBatches(
    termMentions,
    (mention) => getFirstWord(mention)?.form === term,
  );
  const usage = formMentions.length > 0 && classifyName(term, sampleEvenly(formMentions));
  if (!usage) return null;
  const mentions = yield* filterInBatches(formMentions, usage.isNameMention);
  const name = formatName(sampleEvenly(mentions), usage.kind === 'person');
  if (name === null) return null;
  return createTermCandidate({
    kind: usage.kind,
    name,
    term,
    weight: usage.kind === 'person' ? PERSON_WEIGHT : OTHER_NAME_WEIGHT,
    matches: yield* groupByEntry(mentions.concat(yield* findBarePossessives(corpus, term))),
  });
}
