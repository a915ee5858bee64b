import { filterInBatches, type Task } from '../../scheduling/task-runner';
import { type Candidate, selectBestSupported } from '../candidate';
import { mergeMatches } from '../mentions';
import { GIVEN_NAMES, NICKNAME_GROUPS } from './given-names';

const MIN_SHORT_FORM_LENGTH = 3;
/** "Ben" is short for "Benjamin", but "Dan" and "Dana" are two people. */
const MIN_OMITTED_LENGTH = 3;
const DIMINUTIVE_SUFFIX_PATTERN = /^.?(?:y|ie)$/;
/** Two names are two people when more than this share of the rarer one's entries has both. */
const MAX_SHARED_SHARE = 0.6;

function isShortForm(shortForm: string, name: string): boolean {
  if (shortForm.length < MIN_SHORT_FORM_LENGTH || !name.startsWith(shortForm)) return false;
  const suffix = name.slice(shortForm.length);
  const isPossessive = suffix === 's' && !GIVEN_NAMES.has(name);
  return (
    isPossessive || suffix.length >= MIN_OMITTED_LENGTH || DIMINUTIVE_SUFFIX_PATTERN.test(suffix)
  );
}

function findAlias(people: readonly Candidate[], name: string): Candidate | undefined {
  const nicknames = NICKNAME_GROUPS.find((group) => group.has(name));
  return people.find(
    ({ term }) =>
      term && (nicknames?.has(term) || isShortForm(name, term) || isShortForm(term, name)),
  );
}

/** Merges the candidates of each person's names, under the name that the writer uses most. */
export function* mergeNicknames(people: readonly Candidate[]): Task<Candidate[]> {
  const mergedPeople: Candidate[] = [];
  for (const person of selectBestSupported(people)) {
    yield;
    const alias = findAlias(mergedPeople, person.term ?? '');
    const sharedEntries = yield* filterInBatches(alias?.matches.keys() ?? [], (entry) =>
      person.matches.has(entry),
    );
    if (alias && sharedEntries.length <= Math.max(1, person.matches.size * MAX_SHARED_SHARE)) {
      alias.matches = yield* mergeMatches(alias.matches, person.matches);
    } else {
      mergedPeople.push({ ...person });
    }
  }
  return mergedPeople;
}
