import { chunk } from 'es-toolkit';
import model from 'wink-eng-lite-web-model';
import winkNLP, { type ItsFunction } from 'wink-nlp';

import { type Task, visitInBatches } from '../scheduling/task-runner';
import { getRarity, getWordClass } from './lexicon';
import { followsSubject, isCapitalized, startsClause, type Token, type WordTag } from './tokens';
import { parseWordSet } from './word-list';

// wink-nlp throws on its 21st instantiation in a process, so this is the only instance.
const nlp = winkNLP(model, ['pos']);

const TOKENS_PER_CHUNK = 250;
const MIN_UNCOMMON_RARITY = 11;
const TAG_BY_PART_OF_SPEECH: Partial<Record<string, WordTag>> = {
  NOUN: 'noun',
  PROPN: 'properNoun',
  VERB: 'verb',
  ADJ: 'adjective',
  ADV: 'adverb',
  NUM: 'number',
  SYM: 'number',
  X: 'untagged',
};
/** Contractions and informal spellings that the tagger takes for nouns. */
const MISTAGGED_FUNCTION_WORDS = parseWordSet(`
  's 'm 'd 'll 're 've i im ive id hes shes thats theres theyre youre whats weve theyve u ur w o n b r
  til till bc cos coz cuz tho thru abt rn tbh idk imo btw omg lol lmao wtf ffs ugh meh ok okay yeah
  yep nope um uh erm hmm haha gonna wanna gotta kinda sorta dunno prob probs def rly bcs etc am pm
`);
const NEGATION_PATTERN = /n't$|^(?:ca|could|did|do|does|had|has|have|is|was|wo|would)nt$|^cannot$/;
const PLURAL_PATTERN = /^.{3,}[^siu']s$/;

/** The tagger leaves the plural of a rare or capitalized noun as its lemma. */
export function toSingular(lemma: string): string {
  if (!lemma.endsWith('s') || !PLURAL_PATTERN.test(lemma)) return lemma;
  const singular = lemma.slice(0, -1);
  const wordClass = getWordClass(lemma);
  const isInvariant =
    wordClass === 'pursuit' || wordClass === 'properName' || wordClass === 'placeName';
  return isInvariant || getRarity(lemma) < getRarity(singular) ? lemma : singular;
}

/** The tagger's context rules can turn such a word into a function word. */
function isUncommonWord(form: string): boolean {
  return (
    getRarity(form) >= MIN_UNCOMMON_RARITY && (getWordClass(form) ?? 'modifier') !== 'modifier'
  );
}

function formatTaggerInput(token: Token): string {
  if (startsClause(token)) return ` ${token.separator} ${token.text}`;
  return token.separator === '' ? token.text : ` ${token.text}`;
}

function applyTag(token: Token, partOfSpeech: string, lemma: string | undefined): void {
  if (token.form.endsWith('t') && NEGATION_PATTERN.test(token.form)) {
    token.tag = 'function';
    token.lemma = 'not';
    return;
  }
  const isFunctionWord = MISTAGGED_FUNCTION_WORDS.has(token.form);
  token.tag = isFunctionWord ? 'function' : (TAG_BY_PART_OF_SPEECH[partOfSpeech] ?? 'function');
  if (token.tag === 'function' && !isFunctionWord && isUncommonWord(token.form)) {
    token.tag = 'untagged';
  }
  // The tagger's lemma keeps diacritics, which `form` has removed.
  if (lemma && lemma !== token.form && lemma !== token.text.toLowerCase()) {
    token.lemma = lemma.toLowerCase();
  }
  if (token.tag === 'noun' || token.tag === 'properNoun') token.lemma = toSingular(token.lemma);
}

/** The tagger takes the name Will for the auxiliary verb. */
function retagNameWill(token: Token, index: number, tokens: readonly Token[]): void {
  if (token.form !== 'will') return;
  const isName =
    (isCapitalized(token) && !startsClause(token)) || followsSubject(tokens[index + 1]);
  if (isName) token.tag = 'properNoun';
}

/**
 * The tagger reads the tokens instead of the original text, in which a long run of punctuation
 * would stall it. It divides words in its own way, so its output is aligned by character count.
 */
function tagChunk(tokens: readonly Token[]): void {
  const output = nlp.readDoc(tokens.map(formatTaggerInput).join('')).tokens();
  const values = output.out();
  const partsOfSpeech = output.out(nlp.its.pos);
  const lemmas = output.out(nlp.its.lemma as ItsFunction<string>);
  let outputIndex = 0;
  let outputLength = 0;
  let inputLength = 0;
  for (const token of tokens) {
    if (startsClause(token)) inputLength++;
    while (outputLength < inputLength) outputLength += values[outputIndex++]?.length ?? Infinity;
    const isWhole = values[outputIndex] === token.text;
    applyTag(token, partsOfSpeech[outputIndex] ?? 'X', isWhole ? lemmas[outputIndex] : undefined);
    inputLength += token.text.length;
  }
  tokens.forEach(retagNameWill);
}

/** Sets the `tag` and `lemma` of each of `tokens`. */
export function tagEnglishTokens(tokens: readonly Token[]): Task<void> {
  return visitInBatches(chunk(tokens, TOKENS_PER_CHUNK), tagChunk, 1);
}
