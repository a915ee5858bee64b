import { listSampleRequests } from '@test/support/summary-fixtures';
import { mapValues } from 'es-toolkit';

import { createMemoryJournal, nodeScheduler } from '../../../scripts/model-input';
import { createLocalModel } from './local-model';

async function discoverNames(generateObject) {
  const requests = listSampleRequests();
  const journal = createMemoryJournal(
    requests.flatMap(({ entries }) => entries),
    requests[0].threads,
  );
  const textGenerator = generateObject && { isAvailable: () => true, generateObject };
  const model = createLocalModel({ scheduler: nodeScheduler, textGenerator });
  return (await model.discoverThreads({ journal, dismissedSuggestions: [] })).map(
    ({ name }) => name,
  );
}

describe('createLocalModel', () => {
  it('applies a generated title to a suggestion', async () => {
    const names = await discoverNames(async ({ prompt }) =>
      mapValues(JSON.parse(prompt), ({ workingTitle }) =>
        workingTitle.replace('The allotment', 'Allotment days'),
      ),
    );
    expect(names).toContain('Allotment days');
  });

  it('keeps the engine titles when the generator rejects', async () => {
    expect(await discoverNames(() => Promise.reject(new Error('Refused')))).toEqual(
      await discoverNames(null),
    );
  });
});
