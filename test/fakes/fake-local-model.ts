/** A LocalModel of Jest mocks. By default it finds nothing and summarizes a month as its bodies. */
export function createFakeLocalModel() {
  return {
    discoverThreads: jest.fn(async () => []),
    findThreadHints: jest.fn(async () => []),
    findRelatedEntries: jest.fn(async () => ({
      matchedEntryIds: [],
      possibleEntryIds: [],
      evidence: {},
    })),
    summarizeMonth: jest.fn(async ({ entries, variantIndex }) => ({
      version: 1,
      title: `Variant ${variantIndex}`,
      text: entries.map(({ body }) => body).join(' '),
      textSource: 'engine',
      question: '',
      entryCount: entries.length,
      themes: [],
      moodShift: '',
      moodTurn: null,
      moodPoints: [],
      quotationsHeading: '',
      quotations: [],
    })),
  };
}
