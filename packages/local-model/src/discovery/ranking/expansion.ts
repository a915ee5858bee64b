import { sumBy } from 'es-toolkit';

import { type Task, visitInBatches } from '../../scheduling/task-runner';
import { type AssociatedTerm, findAssociatedTerms } from '../associated-terms';
import type { Candidate } from '../candidate';
import { appendToGroup, type Corpus, type CorpusEntry } from '../corpus';
import { findConstantMentions, listForms, mergeMatches } from '../mentions';

/** An entry with this much evidence from associated terms and weak keywords is a match. */
const MIN_MATCH_EVIDENCE = 0.6;
const MIN_POSSIBLE_EVIDENCE = 0.3;
const WEAK_KEYWORD_EVIDENCE = 0.25;
/** An associated name counts with its precision, and a common noun with this fraction of it. */
const COMMON_NOUN_FACTOR = 0.6;

function getTermEvidence({ isName, precision }: AssociatedTerm): number {
  return isName ? precision : precision * COMMON_NOUN_FACTOR;
}

/**
 * Adds the entries that share the vocabulary of `candidate`, such as the name of a tutor. They are
 * matches for a story that the writer refers to in varied words, and possible matches otherwise.
 */
export function* expandCandidate(corpus: Corpus, candidate: Candidate): Task<Candidate> {
  if (candidate.kind === 'domain') return candidate;
  const termsByEntry = new Map<CorpusEntry, AssociatedTerm[]>();
  for (const term of yield* findAssociatedTerms(corpus, new Set(candidate.matches.keys()))) {
    yield* visitInBatches(term.matches.keys(), (entry) => {
      if (!candidate.matches.has(entry)) appendToGroup(termsByEntry, entry, term);
    });
  }

  // A writer who uses the same word in every match would have used it in a further one too.
  const canMatch =
    candidate.topic?.category === 'story' && !findConstantMentions(candidate.matches);
  const matches = yield* mergeMatches(candidate.matches);
  const possibleMatches = yield* mergeMatches(candidate.possibleMatches);
  yield* visitInBatches(termsByEntry, ([entry, terms]) => {
    const weakMentions = candidate.possibleMatches.get(entry) ?? [];
    const evidence =
      sumBy(terms, getTermEvidence) + listForms(weakMentions).length * WEAK_KEYWORD_EVIDENCE;
    if (evidence < MIN_POSSIBLE_EVIDENCE) return;
    const mentions = weakMentions.concat(terms.flatMap((term) => term.matches.get(entry) ?? []));
    const hasAnchor = weakMentions.length > 0 || terms.some((term) => term.isName);
    (canMatch && hasAnchor && evidence >= MIN_MATCH_EVIDENCE ? matches : possibleMatches).set(
      entry,
      mentions,
    );
  });
  return { ...candidate, matches, possibleMatches };
}
