import { maxBy, upperFirst } from 'es-toolkit';

import { filterInBatches, type Task } from '../../scheduling/task-runner';
import type { Topic } from '../../taxonomy/taxonomy';
import { type Candidate, isIndividual } from '../candidate';
import type { Mention } from '../corpus';
import { getNextWord, mergeMatches } from '../mentions';

/** The owner of a story is mentioned in at least this share of its entries. */
const MIN_OWNER_SHARE = 0.35;
/** And at least this share of its entries links the two, as in "Dad's funeral". */
const MIN_LINK_SHARE = 0.08;

type OwnerRule = NonNullable<Topic['owner']>;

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
): Task<Candidate | undefined> {
  const owners = [];
  for (const individual of individuals) {
    const shared = yield* filterInBatches(individual.matches, ([entry]) =>
      story.matches.has(entry),
    );
    if (shared.length < story.matches.size * MIN_OWNER_SHARE) continue;
    const linked = yield* filterInBatches(individual.matches, ([entry, names]) =>
      names.some((name) => isLink(name, story.matches.get(entry) ?? [], rule)),
    );
    if (linked.length >= story.matches.size * MIN_LINK_SHARE)
      owners.push({ individual, linkCount: linked.length });
  }
  return maxBy(owners, (owner) => owner.linkCount)?.individual;
}

/** Merges each story that happens to someone else with that person, as "Caring for Mum". */
export function* mergeStoryOwners(candidates: readonly Candidate[]): Task<Candidate[]> {
  const individuals = candidates.filter(isIndividual);
  const mergedCandidates = new Map(candidates.map((candidate) => [candidate, candidate]));
  const stories = candidates
    .filter(({ topic }) => topic?.owner)
    .sort((first, second) => first.matches.size - second.matches.size);
  for (const story of stories) {
    const rule = story.topic?.owner;
    const owner = rule && (yield* findOwner(story, rule, individuals));
    if (!rule || !owner) continue;
    const previous = mergedCandidates.get(owner) ?? owner;
    mergedCandidates.delete(story);
    mergedCandidates.set(owner, {
      ...previous,
      kind: 'topic',
      name: upperFirst(
        rule.title.replace(
          '{name}',
          owner.name.replace(/^(?:My|The) /, (article) => article.toLowerCase()),
        ),
      ),
      emoji: story.emoji,
      weight: Math.max(previous.weight, story.weight),
      matches: yield* mergeMatches(previous.matches, story.matches),
      possibleMatches: yield* mergeMatches(previous.possibleMatches, story.possibleMatches),
    });
  }
  return [...mergedCandidates.values()];
}
