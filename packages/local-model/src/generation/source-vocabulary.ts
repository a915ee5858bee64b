import { analyzeText } from '../analysis/text-analysis';
import type { Word } from '../analysis/tokens';
import type { Task } from '../scheduling/task-runner';

/** Returns a predicate that is true for a word of `sourceText` in any of its inflections. */
export function* createSourceWordTest(sourceText: string): Task<(word: Word) => boolean> {
  const { tokens } = yield* analyzeText(sourceText);
  const terms = new Set(tokens.flatMap(({ form, lemma }) => [form, lemma]));
  return ({ form, lemma }) => terms.has(form) || terms.has(lemma);
}
