import { addCalendarDays } from '@weft/domain';

import { journalFileSchema } from './journal-file';
import { createSampleJournal } from './sample-journal';

describe.each([
  ['2027-01-07', '2026-01-07'],
  ['2028-06-15', '2027-06-15'],
  ['2028-02-29', '2027-02-28'],
])('createSampleJournal(%s)', (today, expectedAnniversary) => {
  const journal = journalFileSchema.parse(createSampleJournal(today));
  const countEntries = (date) => journal.entries.filter((entry) => entry.entryDate === date).length;

  it('has two entries today and none later', () => {
    expect(journal.entries.filter(({ entryDate }) => entryDate >= today)).toHaveLength(2);
  });

  it(`has one entry on ${expectedAnniversary}`, () => {
    expect(countEntries(expectedAnniversary)).toBe(1);
  });

  it('has a current streak of 6 days', () => {
    const entryCounts = [0, 1, 2, 3, 4, 5, 6].map((daysAgo) =>
      countEntries(addCalendarDays(today, -daysAgo)),
    );
    expect(entryCounts.indexOf(0)).toBe(6);
  });

  it('tags at least 10 entries to each of three threads', () => {
    expect(journal.threads.map(({ entryIds }) => entryIds.length >= 10)).toEqual([
      true,
      true,
      true,
    ]);
  });
});
