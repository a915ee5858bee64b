import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { scoreSuggestions } from '@test/support/discovery-scorer';
import { sumBy } from 'es-toolkit';

import {
  createMemoryJournal,
  nodeScheduler,
  readJournalFile,
  toModelEntries,
} from '../../../../scripts/model-input';
import { createDiscoveryModel } from './discovery-model';

const FIXTURE_DIRECTORY = join(__dirname, '../../../../test/fixtures');

async function scoreJournal(path) {
  const journalFile = readJournalFile(join(FIXTURE_DIRECTORY, path));
  const suggestions = await createDiscoveryModel(nodeScheduler).discoverThreads({
    journal: createMemoryJournal(toModelEntries(journalFile)),
    dismissedSuggestions: [],
  });
  return scoreSuggestions(suggestions, journalFile.threads);
}

describe('discovery on the model-labelled journals', () => {
  it.each([
    { directory: 'journals', minTruePositiveCount: 4.2, minPrecision: 0.9, minTagPrecision: 0.9 },
    {
      directory: 'held-out-journals',
      minTruePositiveCount: 3.75,
      minPrecision: 0.9,
      minTagPrecision: 0.9,
    },
  ])('meets the quality floor on $directory', async ({ directory, ...floor }) => {
    const fileNames = readdirSync(join(FIXTURE_DIRECTORY, directory)).filter((fileName) =>
      fileName.endsWith('.json'),
    );
    const scores = await Promise.all(
      fileNames.map((fileName) => scoreJournal(join(directory, fileName))),
    );
    const getTotal = (metric) => sumBy(scores, (score) => score[metric]);

    expect(getTotal('truePositiveCount') / scores.length).toBeGreaterThanOrEqual(
      floor.minTruePositiveCount,
    );
    expect(getTotal('truePositiveCount') / getTotal('suggestionCount')).toBeGreaterThanOrEqual(
      floor.minPrecision,
    );
    expect(getTotal('correctTagCount') / getTotal('tagCount')).toBeGreaterThanOrEqual(
      floor.minTagPrecision,
    );
  });

  it('suggests nothing for a journal without a recurring story', async () => {
    expect((await scoreJournal('no-story-journal.json')).suggestionCount).toBe(0);
  });
});
