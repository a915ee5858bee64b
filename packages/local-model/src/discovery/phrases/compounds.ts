import { getRarity, getWordClass } from '../../analysis/lexicon';
import { isGerund, isTaggedAsNoun } from '../../analysis/noun-context';
import type { Word } from '../../analysis/tokens';
import { type Task, visitInBatches } from '../../scheduling/task-runner';
import { appendToGroup, type Mention } from '../corpus';
import { getPreviousWord, hasForm } from '../mentions';
import { CONVENTIONAL_NAMES } from '../people/name-vocabulary';
import { COMPOUND_LINKERS } from './noun-usage';

/** A more frequent adjective describes its noun ("long day") and forms no term ("stained glass"). */
const MIN_ADJECTIVE_RARITY = 12;

function isModifier(word: Word): boolean {
  if (CONVENTIONAL_NAMES.has(word.form)) return false;
  if (isTaggedAsNoun(word) || getWordClass(word.form) === 'substance') return true;
  const isParticiple = word.tag === 'verb' && (isGerund(word) || word.form === word.lemma);
  return (word.tag === 'adjective' || isParticiple) && getRarity(word.form) >= MIN_ADJECTIVE_RARITY;
}

/**
 * Groups `headMentions` by the word before them, and returns the compounds with at least `minCount`
 * mentions by the form of their first word. "Dolor de cabeza" is a compound of "cabeza".
 */
export function* findCompounds(
  headMentions: readonly Mention[],
  minCount: number,
): Task<Map<string, Mention[]>> {
  const mentionsByForm = new Map<string, Mention[]>();
  const modifierCounts = new Map<string, number>();
  yield* visitInBatches(headMentions, (head) => {
    const distance = hasForm(getPreviousWord(head), COMPOUND_LINKERS) ? 2 : 1;
    const word = getPreviousWord(head, distance);
    if (!word || word.tag === 'function') return;
    const mention = {
      entry: head.entry,
      wordIndex: head.wordIndex - distance,
      wordCount: distance + 1,
    };
    appendToGroup(mentionsByForm, word.form, mention);
    if (isModifier(word)) modifierCounts.set(word.form, (modifierCounts.get(word.form) ?? 0) + 1);
  });
  // The tagger is unreliable on rare words, so half of the mentions decide for all.
  for (const [form, { length }] of mentionsByForm) {
    if (length < minCount || (modifierCounts.get(form) ?? 0) * 2 < length) {
      mentionsByForm.delete(form);
    }
  }
  return mentionsByForm;
}
