import type { ModelEntry, ModelJournal, SerializedAnalysis } from '@weft/domain';
import { chunk } from 'es-toolkit';

import { serializeAnalysis } from '../analysis/serialized-analysis';
import { analyzeText } from '../analysis/text-analysis';
import type { Task, TaskRunner } from '../scheduling/task-runner';
import { addEntry, type Corpus, createCorpus } from './corpus';

const PROGRESS_STEP_COUNT = 20;

/** Adds `entries` to `corpus`, and returns the analyses of those that had none cached. */
export function* addEntries(
  corpus: Corpus,
  entries: readonly ModelEntry[],
): Task<SerializedAnalysis[]> {
  const newAnalyses: SerializedAnalysis[] = [];
  for (const entry of entries) {
    const analysis = yield* analyzeText(entry.body, entry.cachedAnalysis);
    yield* addEntry(corpus, entry, analysis);
    if (analysis.isCached) continue;
    newAnalyses.push({
      entryId: entry.id,
      updatedAt: entry.updatedAt,
      analysis: serializeAnalysis(analysis.language, analysis.tokens),
    });
  }
  return newAnalyses;
}

/** Returns a corpus whose only entry is `text`. */
export function* createTextCorpus(text: string): Task<Corpus> {
  const corpus = createCorpus();
  yield* addEntry(corpus, { id: '', entryDate: '', threadIds: [] }, yield* analyzeText(text));
  return corpus;
}

/** Reads `journal` page by page and saves each page's new analyses, so an aborted run keeps them. */
export async function loadCorpus(
  journal: ModelJournal,
  runTask: TaskRunner,
  onProgress: (fraction: number) => void,
): Promise<Corpus> {
  const corpus = createCorpus();
  await journal.scanEntries(async (page) => {
    const newAnalyses: SerializedAnalysis[] = [];
    for (const entries of chunk(
      page,
      Math.max(1, Math.ceil(journal.entryCount / PROGRESS_STEP_COUNT)),
    )) {
      newAnalyses.push(...(await runTask(addEntries(corpus, entries))));
      onProgress(Math.min(1, corpus.entries.length / journal.entryCount));
    }
    if (newAnalyses.length > 0) await journal.saveAnalyses(newAnalyses);
  });
  return corpus;
}
