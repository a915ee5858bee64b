import { maxBy, upperFirst } from 'es-toolkit';

import { filterInBatches, type Task } from '../../scheduling/task-runner';
import type { Topic } from '../../taxonomy/taxonomy';
import { type Candidate, getSupport, isIndividual } from '../candidate';
import type { Mention } from '../corpus';
import { getNextWord, mergeMatches } from '../mentions';

const MIN_STORY_ENTRY_COUNT = 2;
/** The owner of a story is mentioned in at least this share of its entries. */
const MIN_OWNER_SHARE = 0.35;
/** And at least this share of its entries links the two, as in "Dad's scan". */
const MIN_LINK_SHARE = 0.15;
/** A story that has this share of its owner's entries takes all of them. */
const MIN_ABSORBED_SHARE = 0.3;

type OwnerRule = NonNullable<Topic['owner']>;

interface Owner {
  individual: Candidate;
  linkCount: number;
  sharedCount: number;
}

function isLink(name: Mention, storyMentions: readonly Mention[], { words }: OwnerRule): boolean {
  const isPossessive = getNextWord(name)?.form === "'s";
  if (words) return words.includes(getNextWord(name, isPossessive ? 2 : 1)?.form ?? '');
  return (
    isPossessive &&
    storyMentions.some(({ wordIndex }) => wordIndex === name.wordIndex + name.wordCount + 1)
  );
}

function* findOwner(
  story: Candidate,
  rule: OwnerRule,
  individuals: readonly Candidate[],
): Task<Owner | undefined> {
  const owners: Owner[] = [];
  for (const individual of individuals) {
    if (individual.matches.size < story.matches.size * MIN_OWNER_SHARE) continue;
    const shared = yield* filterInBatches(individual.matches, ([entry]) =>
      story.matches.has(entry),
    );
    if (shared.length < story.matches.size * MIN_OWNER_SHARE) continue;
    const linked = yield* filterInBatches(individual.matches, ([entry, names]) =>
      names.some((name) => isLink(name, story.matches.get(entry) ?? [], rule)),
    );
    const minLinkCount = rule.words ? 1 : story.matches.size * MIN_LINK_SHARE;
    if (linked.length >= minLinkCount) {
      owners.push({ individual, linkCount: linked.length, sharedCount: shared.length });
    }
  }
  return maxBy(owners, (owner) => owner.linkCount);
}

function formatTitle({ title }: OwnerRule, ownerName: string): string {
  const name = ownerName.replace(/^(?:My|The) /, (determiner) => determiner.toLowerCase());
  return upperFirst(title.replace('{name}', name));
}

/** Names each story that happens to someone else after that person, as in "Caring for Mum". */
export function* mergeStoryOwners(candidates: readonly Candidate[]): Task<Candidate[]> {
  const individuals = candidates.filter(isIndividual);
  const results = new Map(candidates.map((candidate) => [candidate, candidate]));
  // The strongest of a person's stories comes last, so that it provides the title.
  const stories = candidates
    .filter(({ topic, matches }) => topic?.owner && matches.size >= MIN_STORY_ENTRY_COUNT)
    .sort((first, second) => getSupport(first) - getSupport(second));
  for (const story of stories) {
    const rule = story.topic?.owner;
    const owner = rule && (yield* findOwner(story, rule, individuals));
    if (!rule || !owner) continue;
    const name = formatTitle(rule, owner.individual.name);
    if (owner.sharedCount < owner.individual.matches.size * MIN_ABSORBED_SHARE) {
      results.set(story, { ...story, name });
      continue;
    }
    const individual = results.get(owner.individual) ?? owner.individual;
    results.delete(story);
    results.set(owner.individual, {
      ...individual,
      kind: 'topic',
      name,
      emoji: story.emoji,
      weight: Math.max(individual.weight, story.weight),
      matches: yield* mergeMatches(individual.matches, story.matches),
      possibleMatches: yield* mergeMatches(individual.possibleMatches, story.possibleMatches),
    });
  }
  return [...results.values()];
}
