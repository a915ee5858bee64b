import {
  buildEntry,
  buildThreadInput,
  createTestContext,
  storeEntries,
  TEST_TIME,
} from '@test/support/test-context';
import { addCalendarDays, getWeekday } from '@weft/domain';
import { mean, round } from 'es-toolkit';
import fc from 'fast-check';

import { createThread } from '../threads/thread-use-cases';
import { listMonthMoods, listThreadMoods, listWeekdayMoods } from './mood-series';

async function readSeries(entries, listSeries) {
  const context = await createTestContext();
  await storeEntries(context, entries.map(buildEntry));
  return context.database.read(listSeries);
}

it('averages live entries with a mood by weekday, also before 1970', async () => {
  const entryArbitrary = fc.record({
    entryDate: fc.nat(40_000).map((dayCount) => addCalendarDays('1920-01-01', dayCount)),
    moodScore: fc.constantFrom(null, 1, 2, 3, 4, 5),
    deletedAt: fc.constantFrom(null, null, TEST_TIME),
  });
  const entriesArbitrary = fc.array(entryArbitrary, { maxLength: 60, size: 'max' });
  await fc.assert(
    fc.asyncProperty(entriesArbitrary, fc.nat(6), async (entries, firstWeekday) => {
      const days = await readSeries(entries, (executor) =>
        listWeekdayMoods(executor, firstWeekday),
      );
      expect(days).toHaveLength(7);
      expect(days[0].weekday).toBe(firstWeekday);
      for (const { weekday, meanScore } of days) {
        const scores = entries
          .filter(({ entryDate, deletedAt }) => !deletedAt && getWeekday(entryDate) === weekday)
          .flatMap(({ moodScore }) => moodScore ?? []);
        expect(meanScore).toBe(scores.length > 0 ? round(mean(scores), 1) : null);
      }
    }),
    { numRuns: 20 },
  );
});

it('returns 12 months with a null meanScore for those without a mood', async () => {
  const entries = [
    { entryDate: '2026-01-31', moodScore: 1 },
    { entryDate: '2026-02-01', moodScore: 2 },
    { entryDate: '2026-06-10', moodScore: null },
    { entryDate: '2027-01-01', moodScore: 4 },
    { entryDate: '2027-01-31', moodScore: 5 },
  ];
  const months = await readSeries(entries, (executor) => listMonthMoods(executor, '2027-01'));
  expect(months[0].month).toBe('2026-02');
  expect(months.map(({ meanScore }) => meanScore)).toEqual([2, ...Array(10).fill(null), 4.5]);
});

it('ranks threads by mean, counts an entry in each of its threads and omits moodless threads', async () => {
  const context = await createTestContext();
  const threadIds = [];
  for (const name of ['Work', 'Pottery', 'Garden'])
    threadIds.push((await createThread(context, buildThreadInput(name))).id);
  await storeEntries(context, [
    buildEntry({ moodScore: 5, threadIds: threadIds.slice(0, 2) }),
    buildEntry({ moodScore: 2, threadIds: threadIds.slice(0, 1) }),
    buildEntry({ moodScore: null, threadIds }),
    buildEntry({ moodScore: 1, threadIds, deletedAt: TEST_TIME }),
  ]);
  expect(await context.database.read(listThreadMoods)).toMatchObject([
    { thread: { name: 'Pottery' }, meanScore: 5, entryCount: 1 },
    { thread: { name: 'Work' }, meanScore: 3.5, entryCount: 2 },
  ]);
});
