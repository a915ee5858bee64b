import {
  buildModelEntries,
  discoverInBodies,
  HOSTILE_BODIES,
  UNRELATED_BODIES,
} from '@test/support/discovery-journal';
import { MAX_SUGGESTION_COUNT, threadInputSchema } from '@weft/domain';

import { createMemoryJournal, nodeScheduler } from '../../../../scripts/model-input';
import { createDiscoveryModel } from './discovery-model';

const POTTERY_BODIES = [
  '🎉 First POTTERY class, with Oona as the tutor.',
  'Oona says my clay is too wet.',
  'Oona opened the kiln and nothing had cracked.',
  'Missed pottery this week.',
];
const buildThread = (name) => ({ id: name, name, description: null });
const tagBodies = (bodies, threadId) => bodies.map((body) => ({ body, threadIds: [threadId] }));
const listNames = (threads) => threads.map((thread) => thread.name);

describe('discoverThreads', () => {
  it('returns evidence ranges that index the original bodies', async () => {
    const [{ evidence }] = await discoverInBodies(POTTERY_BODIES);
    const excerpts = POTTERY_BODIES.map((body, index) =>
      evidence[`e${index}`].map(({ start, end }) => body.slice(start, end)),
    );
    expect(excerpts).toEqual([['POTTERY'], ['clay'], ['kiln'], ['pottery']]);
  });

  it('returns at most MAX_SUGGESTION_COUNT threads, the most mentioned first', async () => {
    const names = ['Alice', 'Bruno', 'Clara', 'Diego', 'Elena', 'Felix', 'Gemma'];
    const bodies = names.flatMap((name) => [
      `${name} called.`,
      `Lunch with ${name}.`,
      `I owe ${name} a letter.`,
    ]);
    const threads = await discoverInBodies([...bodies, 'Gemma has a new hat.']);
    expect(threads).toHaveLength(MAX_SUGGESTION_COUNT);
    expect(threads[0].name).toBe('Gemma');
  });

  it.each([
    ['is empty', [], []],
    ['has no recurring subject', [], UNRELATED_BODIES],
    ['has a subject in 2 entries', POTTERY_BODIES.slice(0, 2), UNRELATED_BODIES],
  ])('returns nothing when the journal %s', async (_, bodies, fillerBodies) => {
    expect(await discoverInBodies(bodies, { fillerBodies })).toEqual([]);
  });

  it('finds a story, with valid names only, among hostile and empty entries', async () => {
    const longName = `A${'a'.repeat(30)} B${'b'.repeat(30)}`;
    const names = listNames(
      await discoverInBodies([
        ...POTTERY_BODIES,
        ...HOSTILE_BODIES,
        ...['Met', 'Told', 'Saw'].map((verb) => `${verb} ${longName} at the gate.`),
      ]),
    );
    expect(names).toContain('Pottery');
    expect(names.map((name) => threadInputSchema.shape.name.parse(name))).toEqual(names);
  });
});

describe('existing threads', () => {
  it.each([' pottery ', 'Ceramics', 'Clay days'])(
    'omits a story that the empty thread "%s" names',
    async (name) => {
      expect(await discoverInBodies(POTTERY_BODIES, { threads: [buildThread(name)] })).toEqual([]);
    },
  );

  it('omits a story whose earlier entries are in a thread with an unrelated name', async () => {
    const laterBodies = [
      'Pottery was hard.',
      'More pottery.',
      'Bought clay.',
      'The kiln is broken.',
      'Pottery at last.',
    ];
    const bodies = [...tagBodies(POTTERY_BODIES, 'Tuesdays'), ...laterBodies];
    expect(await discoverInBodies(bodies, { threads: [buildThread('Tuesdays')] })).toEqual([]);
  });

  it('suggests a story although a thread names its domain', async () => {
    expect(
      listNames(await discoverInBodies(POTTERY_BODIES, { threads: [buildThread('Creativity')] })),
    ).toEqual(['Pottery']);
  });

  it('suggests a story although one thread has every entry', async () => {
    const options = {
      threads: [buildThread('Daily')],
      fillerBodies: tagBodies(UNRELATED_BODIES, 'Daily'),
    };
    expect(listNames(await discoverInBodies(tagBodies(POTTERY_BODIES, 'Daily'), options))).toEqual([
      'Pottery',
    ]);
  });
});

describe('dismissed suggestions', () => {
  it('omits a suggestion that has gained entries and another title', async () => {
    const dismissedSuggestions = await discoverInBodies(POTTERY_BODIES);
    const bodies = [
      ...POTTERY_BODIES,
      'Ceramics again.',
      'Late for ceramics.',
      'I dream of ceramics.',
      'No ceramics today.',
      'Ceramics went well.',
    ];
    expect(listNames(await discoverInBodies(bodies))).toEqual(['Ceramics']);
    expect(await discoverInBodies(bodies, { dismissedSuggestions })).toEqual([]);
  });

  it('omits a suggestion with the same entries under another subjectKey and name', async () => {
    const dismissedSuggestions = [
      { subjectKey: 'term:studio', name: 'The studio', matchedEntryIds: ['e0', 'e1', 'e2'] },
    ];
    expect(await discoverInBodies(POTTERY_BODIES, { dismissedSuggestions })).toEqual([]);
  });

  it('suggests other stories', async () => {
    const dismissedSuggestions = await discoverInBodies(POTTERY_BODIES);
    const bodies = [
      ...POTTERY_BODIES,
      'Clara called.',
      'Lunch with Clara.',
      'I owe Clara a letter.',
    ];
    expect(listNames(await discoverInBodies(bodies, { dismissedSuggestions }))).toEqual(['Clara']);
  });
});

describe('a run', () => {
  const entries = buildModelEntries([...POTTERY_BODIES, ...UNRELATED_BODIES]);
  const runDiscovery = (journal, options) =>
    createDiscoveryModel(nodeScheduler).discoverThreads(
      { journal, dismissedSuggestions: [] },
      options,
    );

  it('analyses only the entries without a cached analysis, with the same result', async () => {
    const journal = createMemoryJournal(entries);
    const expectedThreads = await runDiscovery(journal);
    const cachedEntries = await journal.readEntries(entries.slice(1).map((entry) => entry.id));
    const changedJournal = createMemoryJournal([entries[0], ...cachedEntries]);
    const saveAnalyses = jest.spyOn(changedJournal, 'saveAnalyses');

    expect(await runDiscovery(changedJournal)).toEqual(expectedThreads);
    expect(saveAnalyses.mock.calls).toEqual([
      [[{ entryId: 'e0', updatedAt: 0, analysis: expect.any(String) }]],
    ]);
  });

  it('reports increasing progress that ends at 1', async () => {
    const fractions = [];
    await runDiscovery(createMemoryJournal(entries), {
      onProgress: (fraction) => fractions.push(fraction),
    });
    expect(fractions).toEqual([...new Set(fractions)].sort((first, second) => first - second));
    expect(fractions[0]).toBeLessThan(0.1);
    expect(fractions.at(-1)).toBe(1);
  });

  it.each([0.1, 0.8, 0.9])('rejects when it is aborted at progress %d', async (abortFraction) => {
    const signal = { aborted: false };
    const onProgress = (fraction) => (signal.aborted = fraction >= abortFraction);
    await expect(
      runDiscovery(createMemoryJournal(entries), { signal, onProgress }),
    ).rejects.toMatchObject({ name: 'AbortError' });
  });
});
