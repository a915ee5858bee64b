import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const SCRIPT_PATH = 'test/benchmarks/sync-simulation-benchmark.ts';
const RUN_COUNT = 200;
const TIMEOUT_MS = 300_000;

// The simulation is several times slower inside Jest's sandbox, so it runs in its own process.
it(
  `converges and loses nothing in ${RUN_COUNT} seeded runs`,
  async () => {
    const { stdout } = await promisify(execFile)(process.execPath, [
      '--import=tsx',
      '--max-semi-space-size=64',
      SCRIPT_PATH,
      String(RUN_COUNT),
    ]);
    const [runCount, crashCount, failedRequestCount, conflictCopyCount] = stdout
      .match(/\d+/g)
      .map(Number);

    expect(runCount).toBe(RUN_COUNT);
    expect(Math.min(crashCount, failedRequestCount, conflictCopyCount)).toBeGreaterThan(50);
  },
  TIMEOUT_MS,
);
