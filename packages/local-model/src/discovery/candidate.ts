import type { Topic } from '../taxonomy/taxonomy';
import type { Matches } from './mentions';

/** Bounds the memory that a stage retains and the number of pairs that a later stage compares. */
export const MAX_CANDIDATE_COUNT = 120;

/** A subject that could become a thread. */
export interface Candidate {
  /** Identifies the subject across runs. */
  key: string;
  /** A `name` is a proper noun that is no person or animal, such as a place or a project. */
  kind: 'topic' | 'domain' | 'person' | 'name' | 'phrase';
  name: string;
  emoji: string | null;
  topic: Topic | null;
  /** The word or compound that names the subject. Null for a topic. */
  term: string | null;
  /** How strongly one matched entry indicates a story. A distinctive subject has about 1. */
  weight: number;
  matches: Matches;
  /** Entries with some evidence, but too little for a match. */
  possibleMatches: Matches;
}

/** Returns a candidate for a subject that the taxonomy does not list. */
export function createTermCandidate(
  fields: Pick<Candidate, 'kind' | 'name' | 'term' | 'weight' | 'matches'>,
): Candidate {
  const key = `term:${fields.term}`;
  return { ...fields, key, emoji: null, topic: null, possibleMatches: new Map() };
}

export function getTopicKey(topic: Topic): string {
  return `topic:${topic.title}`;
}

/** Returns true when `candidate` is one person or animal. */
export function isIndividual({ kind, topic }: Candidate): boolean {
  return kind === 'person' || topic?.category === 'individual';
}

/** Returns the weighted number of entries that `candidate` matches. */
export function getSupport({ weight, matches }: Candidate): number {
  return weight * matches.size;
}

/** Returns the MAX_CANDIDATE_COUNT of `candidates` with the most support. */
export function selectBestSupported(candidates: readonly Candidate[]): Candidate[] {
  return [...candidates]
    .sort((first, second) => getSupport(second) - getSupport(first))
    .slice(0, MAX_CANDIDATE_COUNT);
}
