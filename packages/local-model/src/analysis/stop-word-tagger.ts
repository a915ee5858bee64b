import { type Task, visitInBatches } from '../scheduling/task-runner';
import { isStopWord, type Language } from './language';
import type { Token } from './tokens';

/** The number, gender and case endings of the stemmed languages, after a stem of 4 or more letters. */
const INFLECTION_PATTERN = /^(.{4,}?)(?:en)?[aeio]?[sx]?$/;
const DIGIT_PATTERN = /^\d/;

/**
 * Removes inflection only, by one rule for all stemmed languages, so that an entry that is too short
 * to identify has the same stems as the rest of its journal.
 */
export function stemWord(form: string): string {
  return INFLECTION_PATTERN.exec(form)?.[1] ?? form;
}

/** Sets the `tag` and `lemma` of each of `tokens`, in a language other than English. */
export function tagByStopWords(tokens: readonly Token[], language: Language): Task<void> {
  return visitInBatches(tokens, (token) => {
    if (DIGIT_PATTERN.test(token.form)) token.tag = 'number';
    else if (token.form.length === 1 || token.form.startsWith("'") || isStopWord(token, language)) {
      token.tag = 'function';
    } else token.lemma = stemWord(token.form);
  });
}
