import { startsClause, type Word } from './tokens';
import { parseWordSet } from './word-list';

const WORDS_BEFORE_VERB = parseWordSet(`
  i he she we they you it who which am 'm im is was are were be been keep keeps kept not so very too
`);
const WORDS_AFTER_VERB = parseWordSet(`
  the a an my his her our me him it them us myself been up down off out around through
`);

/** "A lot" is no object. */
const QUANTITY_NOUNS = parseWordSet('lot bit little few couple while');

export function isTaggedAsNoun({ tag }: Word): boolean {
  return tag === 'noun' || tag === 'properNoun' || tag === 'untagged';
}

export function isGerund({ form }: Word): boolean {
  return form.endsWith('ing');
}

/** Returns false when the English word at `index` has a subject before it or an object after it. */
export function hasNounContext(words: readonly Word[], index: number): boolean {
  const word = words[index];
  const nextWord = words[index + 1];
  const hasObject = nextWord && !startsClause(nextWord) && WORDS_AFTER_VERB.has(nextWord.form);
  if (hasObject && !QUANTITY_NOUNS.has(words[index + 2]?.form ?? '')) return false;
  const previousWord = word && !startsClause(word) ? words[index - 1] : undefined;
  if (!word || !previousWord) return true;
  const isSubject =
    previousWord.tag === 'properNoun' || (previousWord.tag === 'noun' && isGerund(word));
  return !isSubject && !WORDS_BEFORE_VERB.has(previousWord.form);
}

/** The tagger takes most gerunds for verbs: this accepts "I miss painting", not "painting the hall". */
export function isUsedAsNoun(words: readonly Word[], index: number): boolean {
  const word = words[index];
  return !!word && (isTaggedAsNoun(word) || (isGerund(word) && hasNounContext(words, index)));
}
