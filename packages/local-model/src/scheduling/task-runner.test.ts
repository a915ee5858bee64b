import { range } from 'es-toolkit';

import { createTaskRunner, filterInBatches, shareTask } from './task-runner';

/** A scheduler whose time advances only through `advanceTime`. */
function createFakeScheduler() {
  let time = 0;
  const yieldTimes = [];
  return {
    yieldTimes,
    advanceTime: (durationMs) => (time += durationMs),
    getTime: () => time,
    yieldToEventLoop: async () => void yieldTimes.push(time),
  };
}

function* runSteps(stepCount, onStep) {
  for (const stepIndex of range(stepCount)) yield onStep(stepIndex);
  return stepCount;
}

describe('createTaskRunner', () => {
  it('yields to the event loop at the first checkpoint after 8 ms, across tasks', async () => {
    const scheduler = createFakeScheduler();
    const runTask = createTaskRunner(scheduler);
    await runTask(runSteps(2, () => scheduler.advanceTime(3)));
    await expect(runTask(runSteps(5, () => scheduler.advanceTime(3)))).resolves.toBe(5);
    expect(scheduler.yieldTimes).toEqual([9, 18]);
  });

  it('rejects with an AbortError and runs no further step once the signal is aborted', async () => {
    const signal = { aborted: false };
    const onStep = jest.fn((stepIndex) => (signal.aborted = stepIndex === 1));
    const result = createTaskRunner(createFakeScheduler(), signal)(runSteps(5, onStep));
    await expect(result).rejects.toMatchObject({ name: 'AbortError' });
    expect(onStep).toHaveBeenCalledTimes(2);
  });
});

describe('shareTask', () => {
  it('runs each step once across an aborted run, concurrent runs and a later run', async () => {
    const signal = { aborted: false };
    const onStep = jest.fn(() => (signal.aborted = true));
    const resumeTask = shareTask(runSteps(5, onStep));
    const runTask = createTaskRunner(createFakeScheduler());
    await expect(createTaskRunner(createFakeScheduler(), signal)(resumeTask())).rejects.toThrow();
    expect(await Promise.all([runTask(resumeTask()), runTask(resumeTask())])).toEqual([5, 5]);
    expect(await runTask(resumeTask())).toBe(5);
    expect(onStep).toHaveBeenCalledTimes(5);
  });
});

describe('filterInBatches', () => {
  it('returns the same items as filter', async () => {
    const task = filterInBatches(range(200), (value) => value % 2 === 0);
    expect(await createTaskRunner(createFakeScheduler())(task)).toEqual(range(0, 200, 2));
  });
});
