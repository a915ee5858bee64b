import {
  buildMonthEntries,
  buildSummaryRequest,
  listSampleRequests,
  readFixtureJournals,
  summarizeMonth,
} from '@test/support/summary-fixtures';
import { getDayOfMonth, summaryContentSchema } from '@weft/domain';
import { uniq } from 'es-toolkit';
import fc from 'fast-check';

import { listSummaryRequests } from '../../../../scripts/summary-requests';

const DAY_OFFSETS = {
  'That same day': 0,
  'The next day': 1,
  'Two days later': 2,
  'Three days later': 3,
  'Four days later': 4,
  'Five days later': 5,
  'Six days later': 6,
  'A week later': 7,
  'A fortnight later': 14,
};
const REFERENCE_PATTERN = new RegExp(
  `“([^”]*)”|[Tt]he (\\d+)(?:st|nd|rd|th)|(${Object.keys(DAY_OFFSETS).join('|')})`,
  'g',
);

/** Checks the schema, the paragraph count, each date, and each quotation against its entry. */
function expectGrounded(summary, { entries }) {
  expect(summaryContentSchema.parse(JSON.parse(JSON.stringify(summary)))).toEqual(summary);
  expect([2, 3, 4]).toContain(summary.text.split('\n\n').length);
  expect(summary.question).toMatch(/\?$/);
  expect(summary.entryCount).toBe(entries.length);
  const quotedTexts = summary.quotations.map(({ entryId, date, text }) => {
    expect(entries.find(({ id }) => id === entryId)).toMatchObject({
      entryDate: date,
      body: expect.stringContaining(text),
    });
    return text;
  });
  let currentDay = 0;
  for (const [, quotedText, day, relativeDay] of summary.text.matchAll(REFERENCE_PATTERN)) {
    currentDay = day ? Number(day) : currentDay + (DAY_OFFSETS[relativeDay] ?? 0);
    const bodies = entries
      .filter(({ entryDate }) => getDayOfMonth(entryDate) === currentDay)
      .map(({ body }) => body);
    expect(bodies).toContainEqual(expect.stringContaining(quotedText ?? ''));
    if (quotedText) quotedTexts.push(quotedText);
  }
  expect(quotedTexts).toEqual(uniq(quotedTexts));
  expect(quotedTexts.length - summary.quotations.length).toBeLessThanOrEqual(4);
}

const sampleRequests = listSampleRequests();
const decemberRequest = sampleRequests.find(({ month }) => month === '2026-12');

describe('summarizeMonth', () => {
  it('grounds every month of every fixture journal', async () => {
    const requests = [
      ...sampleRequests,
      ...readFixtureJournals().flatMap((entries) => listSummaryRequests(entries)),
    ];
    expect(requests.length).toBeGreaterThan(40);
    for (const request of requests) expectGrounded(await summarizeMonth(request), request);
  });

  it('grounds a month of arbitrary and repeated entries', async () => {
    const body = fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.constantFrom(...decemberRequest.entries.map((entry) => entry.body)),
    );
    const row = fc.tuple(
      fc.integer({ min: 1, max: 31 }),
      fc.option(fc.integer({ min: 1, max: 5 })),
      body,
    );
    await fc.assert(
      fc.asyncProperty(
        fc.array(row, { minLength: 3, maxLength: 20 }),
        fc.nat(30),
        async (rows, variantIndex) => {
          const request = buildSummaryRequest(rows, { variantIndex });
          expectGrounded(await summarizeMonth(request), request);
        },
      ),
    );
  });

  it('reports the threads, events, mood turn and growth of a month', async () => {
    const summary = await summarizeMonth(decemberRequest);
    expect(summary.themes.slice(0, 3).map(({ threadId }) => threadId)).toEqual([
      'thread-Half marathon',
      'thread-Pottery',
      'thread-Mum',
    ]);
    expect(summary.text).toContain('the half marathon');
    expect(summary.text).toContain('On the 2nd, you were made redundant.');
    expect(summary.text).toContain('On the 19th, they offered you the job.');
    expect(summary.text).toContain('I have learnt that resting is part of the training');
    expect(summary.moodTurn.date).toBe('2026-12-14');
    expect(summary.quotationsHeading).toBe('How far you came');
  });

  it('recounts a fall and a recovery in date order', async () => {
    const request = listSampleRequests('2027-01-21').find(({ month }) => month === '2026-12');
    const [overview, ...paragraphs] = (await summarizeMonth(request)).text.split('\n\n');
    expect(overview).toMatch(/well.*the 14th.*again.*the 27th/);
    expect(paragraphs.join()).toMatch(/ten kilometres.*made redundant.*an interview/);
  });

  it('uses a comparative only after a low day', async () => {
    const rows = [
      [3, 4, 'Walked along the river to the old mill.'],
      [12, 3, 'Sorted the recycling.'],
      [20, 2, 'Dad went into hospital with chest pains.'],
    ];
    const comparativePattern = /(?:better|lighter|easier) day\b/;
    expect((await summarizeMonth(buildSummaryRequest(rows))).text).not.toMatch(comparativePattern);
    rows[0][0] = 25;
    expect((await summarizeMonth(buildSummaryRequest(rows))).text).toMatch(comparativePattern);
  });

  it('does not depend on the order of the entries', async () => {
    const entries = [...decemberRequest.entries].reverse();
    expect(await summarizeMonth({ ...decemberRequest, entries })).toEqual(
      await summarizeMonth(decemberRequest),
    );
  });

  it('rewords the same facts for each variantIndex', async () => {
    const summaries = await Promise.all(
      [0, 1, 2, 3].map((variantIndex) => summarizeMonth({ ...decemberRequest, variantIndex })),
    );
    expect(uniq(summaries.map(({ title }) => title))).toHaveLength(4);
    expect(uniq(summaries.map(({ text }) => text.split('.')[0]))).toHaveLength(4);
    expect(
      uniq(summaries.map(({ themes, moodTurn }) => JSON.stringify([themes, moodTurn]))),
    ).toHaveLength(1);
  });

  it('words twelve months of equal entries differently', async () => {
    const rows = decemberRequest.entries
      .slice(0, 18)
      .map((entry) => [
        getDayOfMonth(entry.entryDate),
        entry.moodScore,
        entry.body,
        { threadIds: entry.threadIds },
      ]);
    const texts = [];
    for (const { month } of sampleRequests.slice(0, 12)) {
      const { text } = await summarizeMonth({
        ...decemberRequest,
        month,
        entries: buildMonthEntries(rows, month),
        previousMonthEntries: [],
      });
      texts.push(text.replace(/[A-Z][a-z]+/g, ''));
    }
    expect(uniq(texts)).toHaveLength(12);
  });

  it('reports a new and a faded thread', async () => {
    const buildRows = (body, threadId) =>
      [1, 5, 9, 13, 17].map((day, index) =>
        index < 3 ? [day, 3, body, { threadIds: [threadId] }] : [day, 3, ''],
      );
    const { text } = await summarizeMonth(
      buildSummaryRequest(buildRows('An hour of chess.', 'chess'), {
        previousMonthEntries: buildMonthEntries(buildRows('An hour of yoga.', 'yoga'), '2026-02'),
        threads: [
          { id: 'chess', name: 'Chess' },
          { id: 'yoga', name: 'Yoga' },
        ],
      }),
    );
    expect(text).toMatch(/chess.*(?:a change from the month before|A month earlier).*yoga/i);
  });

  it('does not report a subject as faded while its thread continues', async () => {
    const request = listSampleRequests('2027-01-20').find(({ month }) => month === '2026-10');
    expect((await summarizeMonth(request)).text.match(/pottery/gi)).toHaveLength(1);
  });

  it('claims no mood when none is recorded', async () => {
    const entries = decemberRequest.entries.map((entry) => ({ ...entry, moodScore: null }));
    const summary = await summarizeMonth({ ...decemberRequest, entries });
    expect(summary).toMatchObject({
      moodTurn: null,
      moodPoints: [],
      moodShift: 'You didn’t record any moods this month.',
    });
    expect(summary.text).not.toMatch(/mood|hardest|best day/);
  });

  it('counts the photos of a month without text', async () => {
    const request = buildSummaryRequest(
      [2, 2, 20].map((day) => [day, null, '', { photoCount: 2 }]),
    );
    const summary = await summarizeMonth(request);
    expectGrounded(summary, request);
    expect(summary.text).toContain('six photos from two days');
  });

  it('rejects when the signal is aborted', async () => {
    await expect(
      summarizeMonth(decemberRequest, { signal: { aborted: true } }),
    ).rejects.toMatchObject({ name: 'AbortError' });
  });
});
