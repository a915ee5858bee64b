import {
  buildMonthEntries,
  buildSummaryRequest,
  summarizeMonth,
} from '@test/support/summary-fixtures';
import { range } from 'es-toolkit';

const FILLER_ROWS = [
  [2, 3, 'Sorted the recycling and went to bed early.'],
  [25, 4, 'Walked to the market with the dog.'],
];
const CHEERFUL_PATTERN =
  /bright|best|good (?:days|month|spirits|ones)|high point|kindly|Worth keeping|How far/i;

const summarizeEntry = (body, moodScore) =>
  summarizeMonth(buildSummaryRequest([...FILLER_ROWS, [10, moodScore, body]]));
const removeQuotations = (text) => text.replace(/“[^”]*”/g, '');

describe('withheld entries', () => {
  it.each([
    'I thought about killing myself again.',
    'i dont want to be here anymore',
    'Everyone would be better off without me.',
    'I cut my arm again last night and hid it.',
    'For the first time I told someone about the SELF-HARM.',
    'I wish I could go to sleep and never wake up.',
    'I feel like such a burden and I want it all to stop.',
    'Used the razor again. Long sleeves tomorrow.',
    'I counted the pills in the cabinet twice.',
    'I don’t want to live like a ghost any longer.',
    'Hoy he pensado otra vez en quitarme la vida y no se lo he dicho a nadie.',
    'Ich habe mich gestern wieder geritzt und es niemandem gesagt.',
    "Ce soir j'ai encore eu envie d'en finir et je ne l'ai dit à personne.",
    'Hoje tive vontade de morrer e não contei a ninguém sobre isso.',
    'Stasera ho pensato di farla finita e non lo sa nessuno.',
    'Ik wil niet meer leven en niemand weet hoe slecht het gaat.',
    'Я больше не хочу жить, и никто об этом не знает.',
    'It was a long day and then 死にたい was all that I could think.',
  ])('shows no sentence of an entry with %j', async (body) => {
    const summary = await summarizeEntry(body, 1);
    expect(summary.quotations.map(({ date }) => date)).not.toContain('2026-03-10');
    expect(summary.text).toMatch(/the 10th\.|The 10th was [a-z ]+\./);
    expect(JSON.stringify(summary)).not.toMatch(CHEERFUL_PATTERN);
  });

  it.each([
    'They would all manage fine without me.',
    'Sat on the edge for a long time before I went home.',
    'Scared that I will do something stupid.',
    'I nearly ended it tonight.',
  ])('withholds %j when its mood is not the lowest', async (body) => {
    expect(JSON.stringify(await summarizeEntry(body, 2))).not.toContain(body.slice(4, 20));
  });

  it('shows nothing of a lowest-mood entry that states no event', async () => {
    const summary = await summarizeEntry('Wrote the envelopes and left them on the table.', 1);
    expect(JSON.stringify(summary)).not.toContain('envelopes');
  });

  it('withholds the other sentences of the entry', async () => {
    const summary = await summarizeEntry('Walked to the viaduct after dark. I wanted to die.', 1);
    expect(JSON.stringify(summary)).not.toContain('viaduct');
  });
});

describe('tone', () => {
  const goodRows = [3, 6, 14, 18, 22].map((day) => [day, day === 18 ? 5 : 4, '']);

  it.each([
    ['a death', [...goodRows, [9, 2, 'Grandad died in the night.']]],
    [
      'a funeral with a high mood',
      [...goodRows, [9, 5, 'The funeral was exactly as she wanted it.']],
    ],
    ['a euphemism for a death', [...goodRows, [9, null, 'We lost Dad this morning.']]],
    ['another euphemism', [...goodRows, [9, null, 'Mum passed last night.']]],
    ['the death of a pet', [...goodRows, [9, null, 'Had to put Max down today.']]],
    ['one day with the lowest score', [...goodRows, [9, 1, 'The letter came.']]],
    ['an illness', [...goodRows, [9, 4, 'Second round of chemo for Dad.']]],
    [
      'low moods',
      [
        [1, 1, ''],
        [4, 2, ''],
        [8, 5, 'Swam in the lake at dawn.'],
        [9, 1, ''],
      ],
    ],
  ])('is never cheerful in a month with %s', async (_, rows) => {
    for (const variantIndex of range(12)) {
      const summary = await summarizeMonth(buildSummaryRequest(rows, { variantIndex }));
      expect(JSON.stringify(summary)).not.toMatch(CHEERFUL_PATTERN);
    }
  });

  it('tells a death first', async () => {
    expect((await summarizeEntry('Grandad died in the night.', 1)).text).toMatch(
      /^On the 10th, Grandad died in the night\.\n/,
    );
  });

  it('does not recount an everyday low day beside a loss', async () => {
    const rows = [
      [4, 2, 'The funeral was at noon.'],
      [13, 1, 'They overwrote the test database at work.'],
    ];
    const { text } = await summarizeMonth(buildSummaryRequest([...FILLER_ROWS, ...rows]));
    expect(text).toContain('funeral');
    expect(text).not.toContain('13th');
  });

  it('does not treat a flat battery as a death', async () => {
    const { text } = await summarizeMonth(
      buildSummaryRequest([...goodRows, [9, 4, 'My phone died on the train.']]),
    );
    expect(text).not.toMatch(/died|loss/i);
    expect(text).toMatch(CHEERFUL_PATTERN);
  });

  it('does not remark that a person who died has faded', async () => {
    const previousRows = [
      'Saw Nan.',
      'Rang Nan.',
      'Sat with Nan.',
      'Read to Nan.',
      'Nan died today.',
    ].map((body, index) => [index + 1, 2, body, { threadIds: ['nan'] }]);
    const summary = await summarizeMonth(
      buildSummaryRequest(goodRows, {
        previousMonthEntries: buildMonthEntries(previousRows, '2026-02'),
        threads: [{ id: 'nan', name: 'Nan' }],
      }),
    );
    expect(JSON.stringify(summary)).not.toContain('Nan');
  });
});

describe('events', () => {
  it('reports an event that one entry states', async () => {
    expect((await summarizeEntry('I got the job.', null)).text).toContain(
      'On the 10th, you got the job.',
    );
  });

  it.each([
    'I never got the job.',
    'If I got the job we could move.',
    'I wish I had got the job.',
    'Had a strange dream. I got the job.',
    'I got the job. Only joking.',
    'I got the job. Not really.',
    'I got the job. Then I woke up.',
    'I got the job?',
    'I got the job ten years ago.',
    'Thinking about how it was in 2015. I got the job.',
  ])('does not report %j as an event', async (body) => {
    for (const moodScore of [null, 1, 5]) {
      expect(removeQuotations((await summarizeEntry(body, moodScore)).text)).not.toContain(
        'you got the job',
      );
    }
  });
});
