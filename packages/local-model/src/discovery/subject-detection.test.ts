import { discoverInBodies, findSubjects, UNRELATED_BODIES } from '@test/support/discovery-journal';

describe('topics', () => {
  it.each([
    [
      'Crochet',
      [
        'Crochet on the train.',
        'Bought more yarn for the crochet blanket.',
        'Unpicked six rows of crochet.',
      ],
    ],
    [
      'Sailing',
      [
        'Took the dinghy out.',
        'Varnished the tiller and the mast.',
        'Had the helm, and tore the jib.',
      ],
    ],
    [
      'Genealogy',
      ['More genealogy tonight.', 'Genealogy is mostly waiting.', 'Lost the evening to genealogy.'],
    ],
    [
      'Mum',
      [
        'Mum rang about the hedge.',
        'Took Mum to the coast.',
        'My mother has opinions.',
        'Lunch at Mum’s.',
      ],
    ],
    [
      'Mom',
      [
        'Mom called about the hedge.',
        'Took Mom to the coast.',
        'Mom has opinions.',
        'Lunch at Mom’s.',
      ],
    ],
    [
      'Headaches',
      [
        'Another headache by noon.',
        'Took a triptan and lay down.',
        'The headache lasted two days.',
      ],
    ],
    [
      'Migraines',
      [
        'Another migraine by noon.',
        'Took a triptan and lay down.',
        'The migraine lasted two days.',
      ],
    ],
    [
      'Low days',
      ['Started the sertraline.', 'Sertraline makes me yawn.', 'Third week of sertraline.'],
    ],
    [
      'Flat hunting',
      [
        'Flat hunting all Saturday.',
        'Viewed a flat with no windows.',
        'Outbid on the flat.',
        'Moving day!',
        'The movers broke the lamp.',
      ],
    ],
    [
      'Remembering Nan',
      [
        'A month since Nan died.',
        'Nan’s funeral was full.',
        'Grief caught me in the post office.',
        'Made Nan’s trifle.',
      ],
    ],
    [
      'Dad’s health',
      [
        'Dad’s chemo starts on Monday.',
        'Drove Dad to the oncologist.',
        'Second round of Dad’s chemo.',
      ],
    ],
  ])('names a story "%s" after the words of the writer', async (expectedName, bodies) => {
    expect(await findSubjects(bodies)).toEqual({ [expectedName]: bodies.map((_, index) => index) });
  });

  it('ignores keywords in idioms', async () => {
    const bodies = [
      'Went for a run.',
      'Parkrun in the mud.',
      'Ran 8 miles.',
      'Running late, and then I ran out of milk.',
    ];
    expect(await findSubjects(bodies)).toEqual({ Running: [0, 1, 2] });
  });

  it('ignores the relatives and pets of other people', async () => {
    expect(
      await findSubjects([
        'Met her mum.',
        'His mum waved.',
        'Their mum is a pilot.',
        'A dog barked.',
        'Saw a dog.',
        'A dog followed me.',
      ]),
    ).toEqual({});
  });

  it('collects no passing mentions under a domain', async () => {
    expect(
      await findSubjects([
        'Bought stamps after work.',
        'Got soaked on the way home from work.',
        'Saw a rainbow before work.',
        'Lost a glove after work.',
      ]),
    ).toEqual({});
  });

  it('offers an entry with weak evidence as a possible match', async () => {
    const [thread] = await discoverInBodies([
      'Pottery again.',
      'Late for pottery.',
      'I love pottery.',
      'No pottery this week.',
      'The glaze came out blue.',
    ]);
    expect(thread).toMatchObject({
      name: 'Pottery',
      emoji: '🏺',
      matchedEntryIds: ['e3', 'e2', 'e1', 'e0'],
      possibleEntryIds: ['e4'],
    });
  });
});

describe('people', () => {
  it.each([
    [
      'Tolu',
      ['tolu came round with chips', 'told tolu everything', 'cinema w tolu', 'stayed at tolus'],
    ],
    [
      'Biscuit',
      [
        'biscuit chewed the remote',
        'biscuit ate a sock',
        'biscuit refused to go out',
        'poor biscuit',
      ],
    ],
    ['Ben', ['Ben called.', 'Long talk with Ben.', 'Benjamin sent a postcard.']],
    ['Liz', ['Liz called.', 'Long talk with Liz.', 'Elizabeth sent a postcard.']],
    [
      'Nadia',
      [
        'My sister Nadia is visiting.',
        'Nadia hates the spare bed.',
        'Waved my sister off.',
        'Rang Nadia.',
      ],
    ],
    ['Dr Okafor', ['Saw Dr Okafor.', 'Asked Dr. Okafor about it.', 'A letter from Dr Okafor.']],
  ])('finds %s under every name', async (expectedName, bodies) => {
    expect(await findSubjects(bodies)).toEqual({ [expectedName]: bodies.map((_, index) => index) });
  });

  it('distinguishes a name from the word with the same spelling', async () => {
    const bodies = [
      'Will drove over.',
      'Lunch with Will.',
      'I owe Will a letter.',
      'Will need more stamps.',
      'It will pass.',
    ];
    expect(await findSubjects(bodies)).toEqual({ Will: [0, 1, 2] });
  });

  it('keeps two people with similar names apart', async () => {
    const bodies = [
      'Dan called.',
      'Lunch with Dan.',
      'I owe Dan a letter.',
      'Dana laughed.',
      'Met Dana.',
      'A card from Dana.',
    ];
    expect(await findSubjects(bodies)).toEqual({ Dan: [0, 1, 2], Dana: [3, 4, 5] });
  });
});

describe('phrases', () => {
  it('keeps the article that the writer uses', async () => {
    const bodies = [
      'The narrowboat is ours.',
      'Scraped the narrowboat.',
      'First night on the narrowboat.',
      'Named the narrowboat.',
    ];
    expect(await findSubjects(bodies)).toEqual({ 'The narrowboat': [0, 1, 2, 3] });
  });

  it('finds a subject in the last sentence of long entries', async () => {
    const longBody = UNRELATED_BODIES.join(' ');
    const endings = [
      'Then origami.',
      'Did some origami.',
      'Origami before bed.',
      'I am bad at origami.',
    ];
    const subjects = await findSubjects(
      endings.map((ending) => `${longBody} ${ending}`),
      { fillerBodies: Array(21).fill(longBody) },
    );
    expect(subjects).toEqual({ Origami: [0, 1, 2, 3] });
  });
});
