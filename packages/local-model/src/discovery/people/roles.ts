import { maxBy, upperFirst } from 'es-toolkit';

import { filterInBatches, type Task } from '../../scheduling/task-runner';
import { type Candidate, createTermCandidate } from '../candidate';
import { type Corpus, findMentions, type Mention } from '../corpus';
import { getDeterminerKind } from '../determiners';
import {
  areInSameSentence,
  findMode,
  getFirstWord,
  getMentionText,
  getPreviousWord,
  groupByEntry,
  mergeMatches,
  sampleEvenly,
} from '../mentions';
import { PERSON_WEIGHT } from './name-candidates';
import { RELATIVE_GROUPS, ROLES } from './name-vocabulary';

/** Without an apposition, a person has a role when this share of its mentions shares their entries. */
const MIN_COOCCURRENCE_SHARE = 0.5;
const MIN_COOCCURRENCE_COUNT = 2;
/** A lower share makes the role's entries possible matches. */
const MIN_POSSIBLE_COOCCURRENCE_SHARE = 0.2;

/** Roles are sought among this many of the most mentioned people. */
const MAX_ROLE_HOLDER_COUNT = 30;

function isOwnRelation(mention: Mention): boolean {
  const distance = getPreviousWord(mention)?.tag === 'adjective' ? 2 : 1;
  const kind = getDeterminerKind(mention, distance);
  return kind === 'firstPerson' || kind === 'definite';
}

/** Returns true for "my brother Will" and "Will, my brother". */
function isApposition(role: Mention, name: Mention): boolean {
  const { words } = role.entry;
  if (name.wordIndex === role.wordIndex + 1) return words[name.wordIndex]?.separator !== '.';
  return (
    name.wordIndex === role.wordIndex - 2 &&
    words[role.wordIndex - 1]?.separator === ',' &&
    words[role.wordIndex + 1]?.form !== 'and'
  );
}

function* findRoleHolder(
  people: readonly Candidate[],
  roleMentions: readonly Mention[],
): Task<{ person: Candidate; isCertain: boolean } | null> {
  const holders = [];
  for (const person of people) {
    const shared = yield* filterInBatches(roleMentions, ({ entry }) => person.matches.has(entry));
    const getNames = (role: Mention) => person.matches.get(role.entry) ?? [];
    const hasApposition = shared.some((role) =>
      getNames(role).some((name) => isApposition(role, name)),
    );
    // "Sam met my sister" shows that Sam is not the sister.
    const isOtherPerson = shared.some((role) =>
      getNames(role).some((name) => areInSameSentence(role, name)),
    );
    if (hasApposition || !isOtherPerson) {
      holders.push({ person, hasApposition, sharedCount: shared.length });
    }
  }
  const [namedHolder, ...otherNamedHolders] = holders.filter((holder) => holder.hasApposition);
  if (otherNamedHolders.length > 0) return null;
  if (namedHolder) return { person: namedHolder.person, isCertain: true };

  const holder = maxBy(
    holders,
    ({ person, sharedCount }) => sharedCount ** 2 / person.matches.size,
  );
  const share = (holder?.sharedCount ?? 0) / roleMentions.length;
  if (!holder || share < MIN_POSSIBLE_COOCCURRENCE_SHARE) return null;
  return {
    person: holder.person,
    isCertain: share >= MIN_COOCCURRENCE_SHARE && holder.sharedCount >= MIN_COOCCURRENCE_COUNT,
  };
}

/** Adds the entries that mention a person by role alone, such as "my brother", to that person. */
export function* resolveRoles(corpus: Corpus, people: readonly Candidate[]): Task<Candidate[]> {
  const resolvedPeople = people.map((person) => ({ ...person }));
  const recurringPeople = resolvedPeople.slice(0, MAX_ROLE_HOLDER_COUNT);
  for (const role of ROLES) {
    const roleMentions = yield* filterInBatches(
      yield* findMentions(corpus, role),
      (mention) => getFirstWord(mention)?.form === role && isOwnRelation(mention),
    );
    const holder =
      roleMentions.length > 0 &&
      (yield* findRoleHolder(recurringPeople, sampleEvenly(roleMentions)));
    if (!holder) continue;
    const { person, isCertain } = holder;
    const field = isCertain ? 'matches' : 'possibleMatches';
    person[field] = yield* mergeMatches(person[field], yield* groupByEntry(roleMentions));
  }
  return resolvedPeople;
}

/** Extends "madre" to "mi madre". A German possessive is inflected for case, so it is left out. */
function includePossessive(mention: Mention): Mention {
  if (getDeterminerKind(mention) !== 'firstPerson' || mention.entry.language === 'de') {
    return mention;
  }
  return { entry: mention.entry, wordIndex: mention.wordIndex - 1, wordCount: 2 };
}

/** Returns the parents and grandparents in entries that are not in English. */
export function* findRelativeCandidates(corpus: Corpus): Task<Candidate[]> {
  const candidates: Candidate[] = [];
  for (const forms of RELATIVE_GROUPS) {
    const terms = [...forms];
    let mentions: Mention[] = [];
    for (const term of terms) {
      const isRelative = (mention: Mention) =>
        mention.entry.language !== 'en' &&
        getFirstWord(mention)?.form === term &&
        getDeterminerKind(mention) !== 'other';
      mentions = mentions.concat(
        yield* filterInBatches(yield* findMentions(corpus, term), isRelative),
      );
    }
    const name = findMode(
      sampleEvenly(mentions).map(includePossessive).map(getMentionText).map(upperFirst),
    );
    if (!name) continue;
    candidates.push(
      createTermCandidate({
        kind: 'person',
        name: name.value,
        term: terms[0] ?? null,
        weight: PERSON_WEIGHT,
        matches: yield* groupByEntry(mentions),
      }),
    );
  }
  return candidates;
}
