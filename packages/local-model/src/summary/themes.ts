import type { ModelEntry, ModelThread, TextRange } from '@weft/domain';
import { intersection, orderBy, sumBy } from 'es-toolkit';

import { getWordClass } from '../analysis/lexicon';
import { findRecurringSubjects } from '../discovery/recurring-subjects';
import type { Task } from '../scheduling/task-runner';
import type { ScreenedEntry } from './passages';
import { addsSensitiveLabel } from './sensitive-text';
import { foldText } from './text-patterns';
import { BEREAVEMENT_PREFIX, formatSubjectPhrase, formatThreadPhrase } from './theme-phrase';

export interface Theme {
  name: string;
  /** `name` as it reads inside a sentence: "the half marathon", "Mum". */
  phrase: string;
  threadId: string | null;
  /** True when `phrase` names someone who has died. */
  isBereavement: boolean;
  entryIds: string[];
  previousEntryIds: string[];
  /** The ranges of each body that mention the theme, by entry id. */
  evidence: Record<string, TextRange[]>;
}

export interface ThemeFacts {
  /** The writer's threads, then discovered subjects, each in descending order of entry count. */
  themes: Theme[];
  newTheme: Theme | null;
  fadedTheme: Theme | null;
}

const MAX_THEME_COUNT = 5;
const MAX_SUBJECT_COUNT = 10;
const MIN_THEME_ENTRY_COUNT = 2;
/** From this many entries in a month, two mentions of a subject are often a coincidence. */
const MIN_DENSE_MONTH_ENTRY_COUNT = 15;
/** Fewer entries than this say nothing about what a month lacks. */
const MIN_COMPARABLE_ENTRY_COUNT = 5;
const MIN_CHANGED_ENTRY_COUNT = 3;
/** A longer previous month is sampled, because analysing it would double the run time. */
const MAX_PREVIOUS_TEXT_LENGTH = 12_000;
const MAX_OVERLAP_SHARE = 0.6;

function isCoveredBy(subject: Theme, theme: Theme): boolean {
  const sharedCount = intersection(subject.entryIds, theme.entryIds).length;
  return (
    foldText(subject.name) === foldText(theme.name) ||
    sharedCount > subject.entryIds.length * MAX_OVERLAP_SHARE
  );
}

function listThreadThemes(
  threads: readonly ModelThread[],
  entries: readonly ModelEntry[],
  previousEntries: readonly ModelEntry[],
  bodies: readonly string[],
): Theme[] {
  return threads.flatMap(({ id: threadId, name }) => {
    const selectIds = (candidates: readonly ModelEntry[]) =>
      candidates.filter(({ threadIds }) => threadIds.includes(threadId)).map(({ id }) => id);
    const [entryIds, previousEntryIds] = [selectIds(entries), selectIds(previousEntries)];
    if (entryIds.length + previousEntryIds.length === 0) return [];
    return {
      name,
      phrase: formatThreadPhrase(name, bodies),
      threadId,
      isBereavement: false,
      entryIds,
      previousEntryIds,
      evidence: {},
    };
  });
}

/** Subjects are found in both months together, which gives a sparse month more evidence. */
function* listDiscoveredThemes(
  entries: readonly ModelEntry[],
  previousEntries: readonly ModelEntry[],
  bodies: readonly string[],
  isEnglish: boolean,
): Task<Theme[]> {
  const stride = Math.ceil(
    sumBy(previousEntries, ({ body }) => body.length) / MAX_PREVIOUS_TEXT_LENGTH,
  );
  const previousSample = previousEntries.filter((_, index) => index % stride === 0);
  const subjects = yield* findRecurringSubjects([...previousSample, ...entries], {
    minEntryCount: MIN_THEME_ENTRY_COUNT,
    maxSubjectCount: MAX_SUBJECT_COUNT,
  });
  const themes: Theme[] = [];
  for (const { name, kind, entryIds, evidence } of subjects) {
    yield;
    const isCoincidence =
      entries.length >= MIN_DENSE_MONTH_ENTRY_COUNT && entryIds.length <= MIN_THEME_ENTRY_COUNT;
    if (isCoincidence || addsSensitiveLabel(name, bodies)) continue;
    const selectIds = (candidates: readonly ModelEntry[]) =>
      intersection(
        candidates.map(({ id }) => id),
        entryIds,
      );
    const commonPhrase = () => {
      if (!isEnglish) return `‘${name}’`;
      const noun = name.toLowerCase();
      const needsArticle = kind === 'phrase' && getWordClass(noun) === 'artifact';
      return needsArticle ? `the ${noun}` : formatSubjectPhrase(name, bodies);
    };
    themes.push({
      name,
      phrase: kind === 'person' || kind === 'name' ? name.replace(/^My /, 'your ') : commonPhrase(),
      threadId: null,
      isBereavement: name.startsWith(BEREAVEMENT_PREFIX),
      entryIds: selectIds(entries),
      previousEntryIds: selectIds(previousEntries),
      evidence,
    });
  }
  return themes;
}

/** `screenedEntries` are ascending by date, and so are the `entryIds` of each theme. */
export function* computeThemeFacts(
  screenedEntries: readonly ScreenedEntry[],
  previousEntries: readonly ModelEntry[],
  threads: readonly ModelThread[],
): Task<ThemeFacts> {
  const entries = screenedEntries.map(({ entry }) => entry);
  const bodies = [...entries, ...previousEntries].map(({ body }) => body);
  const languages = screenedEntries.flatMap(({ passages }) => passages[0]?.language ?? []);
  const isEnglish = languages.filter((language) => language === 'en').length > languages.length / 2;
  const shownEntries = screenedEntries.flatMap(({ entry, isWithheld }) =>
    isWithheld ? [] : entry,
  );
  const candidates = [
    listThreadThemes(threads, entries, previousEntries, bodies),
    yield* listDiscoveredThemes(shownEntries, previousEntries, bodies, isEnglish),
  ].flatMap((group) => orderBy(group, [({ entryIds }) => entryIds.length], ['desc']));

  const themes: Theme[] = [];
  for (const candidate of candidates) {
    const isEligible =
      candidate.threadId === null
        ? candidate.entryIds.length >= MIN_THEME_ENTRY_COUNT &&
          !themes.some((theme) => isCoveredBy(candidate, theme))
        : candidate.entryIds.length > 0;
    if (isEligible && themes.length < MAX_THEME_COUNT) themes.push(candidate);
  }
  if (Math.min(entries.length, previousEntries.length) < MIN_COMPARABLE_ENTRY_COUNT) {
    return { themes, newTheme: null, fadedTheme: null };
  }

  // An untagged entry can still name a thread.
  const isAbsent = ({ name }: Theme, entryIds: string[], monthEntries: readonly ModelEntry[]) =>
    entryIds.length === 0 &&
    !monthEntries.some(({ body }) => body.toLowerCase().includes(name.toLowerCase()));
  const newTheme = themes.find(
    (theme) =>
      theme.entryIds.length >= MIN_CHANGED_ENTRY_COUNT &&
      isAbsent(theme, theme.previousEntryIds, previousEntries),
  );
  const isContinued = ({ name, previousEntryIds }: Theme) =>
    themes.some(
      (theme) =>
        foldText(theme.name) === foldText(name) ||
        intersection(theme.previousEntryIds, previousEntryIds).length > previousEntryIds.length / 2,
    );
  const fadedTheme = candidates.find(
    (theme) =>
      !isContinued(theme) &&
      theme.previousEntryIds.length >= MIN_CHANGED_ENTRY_COUNT &&
      isAbsent(theme, theme.entryIds, entries),
  );
  return { themes, newTheme: newTheme ?? null, fadedTheme: fadedTheme ?? null };
}
