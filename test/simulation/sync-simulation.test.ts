import { range } from 'es-toolkit';

import { runSimulations } from './sync-simulation';

const RUNS_PER_TEST = 50;

it.each([0, 50, 100, 150])(
  'converges and loses nothing in the runs from seed %i',
  async (firstSeed) => {
    const statistics = await runSimulations(range(firstSeed, firstSeed + RUNS_PER_TEST));

    for (const count of Object.values(statistics)) expect(count).toBeGreaterThan(5);
  },
);
