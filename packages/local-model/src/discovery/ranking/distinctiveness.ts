import { isGerund } from '../../analysis/noun-context';
import { type Candidate, isIndividual } from '../candidate';
import type { Corpus } from '../corpus';
import { findConstantMentions, getFirstWord, isMostlyEnglish } from '../mentions';
import { getTermSpecificity, getUsageBonus } from '../phrases/noun-usage';

const MIN_ENTRY_SHARE = 0.125;
const MIN_SPECIFICITY = 12;

/**
 * Returns true when a sizeable share of the journal names `candidate` by one uncommon English word
 * or compound, which chance does not explain.
 */
export function isDistinctiveSubject(corpus: Corpus, candidate: Candidate): boolean {
  const { kind, matches, weight } = candidate;
  if (kind === 'domain' || isIndividual(candidate)) return false;
  if (matches.size < corpus.entries.length * MIN_ENTRY_SHARE) return false;
  const mentions = findConstantMentions(matches) ?? [];
  const [mention] = mentions;
  if (!mention || !isMostlyEnglish(mentions)) return false;
  if (mention.wordCount > 1) return weight >= 1;
  const word = getFirstWord(mention);
  const term = word && (isGerund(word) ? word.form : word.lemma);
  return (
    getTermSpecificity(term ?? '', true) + getUsageBonus(corpus, mentions, matches.size) >=
    MIN_SPECIFICITY
  );
}
