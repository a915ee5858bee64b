import {
  buildModelEntries,
  HOSTILE_BODIES,
  UNRELATED_BODIES,
} from '@test/support/discovery-journal';

import { createMemoryJournal, nodeScheduler } from '../../../../../scripts/model-input';
import { createDiscoveryModel } from '../discovery-model';

const buildThread = (name, description = null) => ({ id: name, name, description });
const THREADS = [
  'Mum',
  'Half marathon',
  'Work',
  'Trip to Japan',
  'Will',
  'Rose',
  'Mia',
  'Dad’s health',
  'Kintsugi 🏺',
  'El huerto',
  'Random thoughts',
  'The boat',
].map((name) => buildThread(name));

describe('findThreadHints', () => {
  const model = createDiscoveryModel(nodeScheduler);
  const entries = buildModelEntries([
    ...[
      'Ottoline made us sing the descant twice.',
      'Ottoline says we are ready.',
      'Stayed behind to help Ottoline.',
    ].map((body) => ({ body, threadIds: ['Thursdays'] })),
    ...UNRELATED_BODIES,
  ]);

  it.each([
    ['rang mum about the weekend', ['Mum']],
    ['My mother sent a card.', ['Mum']],
    ['Met her mum at the gate.', []],
    ['Long run, 16 km, legs like string.', ['Half marathon']],
    ['Ran 5 miles and then called Mum.', ['Mum', 'Half marathon']],
    ['Running late all day.', []],
    ['My boss moved the deadline again.', ['Work']],
    ['Bought stamps after work.', []],
    ['Booked the flights to Japan!', ['Trip to Japan']],
    ['Our trip last spring was better.', []],
    ['Will came over with soup.', ['Will']],
    ['It will be fine.', []],
    ['Tea with Rose.', ['Rose']],
    ['The sun rose at six.', []],
    ['mia lost a tooth today', ['Mia']],
    ['Took Dad to the hospital for his scan.', ['Dad’s health']],
    ['Dad told the same joke twice.', []],
    ['Mended the blue plate with kintsugi.', ['Kintsugi 🏺']],
    ['Toda la tarde regando en los huertos del barrio.', ['El huerto']],
    ['Scraped the boat all morning.', ['The boat']],
    ['I had a random thought.', []],
    ['', []],
  ])('matches "%s" to %j by name alone', async (text, expectedThreadIds) => {
    expect(await model.findThreadHints({ text, threads: THREADS, entries: [] })).toEqual(
      expectedThreadIds,
    );
  });

  it('matches no thread to unrelated or hostile text', async () => {
    const threads = THREADS.filter(({ name }) => name !== 'Half marathon');
    for (const text of [...UNRELATED_BODIES, ...HOSTILE_BODIES]) {
      expect(await model.findThreadHints({ text, threads, entries })).toEqual([]);
    }
  });

  it('uses the description of a thread', async () => {
    const threads = [buildThread('Mud', 'My pottery classes')];
    expect(await model.findThreadHints({ text: 'Loaded the kiln.', threads, entries: [] })).toEqual(
      ['Mud'],
    );
  });

  it('learns from the entries of a thread, and forgets when they are untagged', async () => {
    const request = { text: 'A note from Ottoline.', threads: [buildThread('Thursdays')], entries };
    expect(await model.findThreadHints(request)).toEqual(['Thursdays']);
    const untaggedEntries = entries.map((entry) => ({ ...entry, threadIds: [] }));
    expect(await model.findThreadHints({ ...request, entries: untaggedEntries })).toEqual([]);
  });

  it('reads no entry body on a repeated call', async () => {
    const getBody = jest.fn(() => 'Rang Mum.');
    const [entry] = buildModelEntries(['']);
    const request = {
      text: 'Mum',
      threads: THREADS,
      entries: [Object.defineProperty(entry, 'body', { get: getBody })],
    };
    await model.findThreadHints(request);
    expect(await model.findThreadHints({ ...request, text: 'Mum rang back.' })).toEqual(['Mum']);
    expect(getBody).toHaveBeenCalledTimes(1);
  });
});

describe('findRelatedEntries', () => {
  it('returns the untagged entries of a thread, with the less certain ones apart', async () => {
    const thread = buildThread('Ceramics');
    const bodies = [
      { body: 'First pottery class.', threadIds: [thread.id] },
      'Loaded the kiln.',
      'The glaze came out blue.',
      ...UNRELATED_BODIES,
    ];
    const journal = createMemoryJournal(buildModelEntries(bodies), [thread]);
    expect(
      await createDiscoveryModel(nodeScheduler).findRelatedEntries({ journal, thread }),
    ).toEqual({
      matchedEntryIds: ['e1'],
      possibleEntryIds: ['e2'],
      evidence: { e1: [{ start: 11, end: 15 }], e2: [{ start: 4, end: 9 }] },
    });
  });
});
