import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';

import { createDiscoveryModel } from '../packages/local-model/src/discovery/discovery-model';
import { createMemoryJournal, nodeScheduler, readJournalFile, toModelEntries } from './model-input';

const USAGE = 'Usage: npm run model:discover -- <journal-directory> <output-directory>';

/** Writes the suggestions for each journal in `journalDirectory` to `<journal id>.json`. */
async function discoverThreads(journalDirectory: string, outputDirectory: string): Promise<void> {
  if (resolve(journalDirectory) === resolve(outputDirectory)) {
    throw new Error(
      'output-directory must differ from journal-directory, whose files it would overwrite',
    );
  }
  const fileNames = readdirSync(journalDirectory).filter((fileName) => /\.json$/i.test(fileName));
  if (fileNames.length === 0) throw new Error(`${journalDirectory} contains no .json file`);
  mkdirSync(outputDirectory, { recursive: true });

  const model = createDiscoveryModel(nodeScheduler);
  const journalIds = new Set<string>();
  for (const fileName of fileNames.sort()) {
    const { id, entries } = readJournalFile(join(journalDirectory, fileName));
    if (basename(id) !== id || journalIds.has(id)) {
      throw new Error(`${fileName}: id must be unique and contain no path separator`);
    }
    journalIds.add(id);
    const journal = createMemoryJournal(toModelEntries({ entries }));
    const threads = await model.discoverThreads({ journal, dismissedSuggestions: [] });
    const suggestions = threads.map(({ name, matchedEntryIds }) => ({ name, matchedEntryIds }));
    const outputPath = join(outputDirectory, `${id}.json`);
    writeFileSync(outputPath, `${JSON.stringify(suggestions, null, 2)}\n`);
    console.log(`${outputPath}: ${suggestions.length} suggestions`);
  }
}

const [journalDirectory, outputDirectory] = process.argv.slice(2);
if (journalDirectory && outputDirectory) {
  discoverThreads(journalDirectory, outputDirectory).catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
} else {
  console.error(USAGE);
  process.exitCode = 2;
}
