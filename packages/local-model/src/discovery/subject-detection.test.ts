import { discoverInBodies, UNRELATED_BODIES } from '@test/support/discovery-journal';

/** Returns the matched entry indices by suggestion name. */
async function findSubjects(bodies, options) {
  const threads = await discoverInBodies(bodies, options);
  return Object.fromEntries(
    threads.map(({ name, matchedEntryIds }) => [
      name,
      matchedEntryIds.map((id) => Number(id.slice(1))).reverse(),
    ]),
  );
}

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

describe('languages', () => {
  it.each([
    [
      'Cerámica',
      'Nuria',
      [
        'Hoy he vuelto a la clase de cerámica y me ha encantado.',
        'La cerámica me calma más que cualquier otra cosa.',
        'No he podido ir al taller de cerámica por la lluvia.',
        'Sigo pensando en la cerámica cuando no puedo dormir.',
        'He comido con Nuria y no hemos parado de hablar.',
        'Nuria dice que se muda en cuanto pueda.',
        'Le he escrito a Nuria pero todavía no contesta.',
      ],
    ],
    [
      'Garten',
      'Henrike',
      [
        'Den ganzen Tag war ich im Garten und bin sehr müde.',
        'Der Garten sieht nach dem Regen schon viel besser aus.',
        'Die Gartenarbeit hat heute richtig Spaß gemacht.',
        'Am Abend saß ich noch lange allein im Garten.',
        'Ich habe lange mit Henrike über alles gesprochen.',
        'Henrike sagt, dass sie bald nach Bremen zieht.',
        'Heute war ich mit Henrike noch kurz in der Stadt.',
      ],
    ],
    [
      'L’escalade',
      'Maëlle',
      [
        'J’ai repris l’escalade et j’ai mal partout ce soir.',
        'Je pense que l’escalade me fait beaucoup de bien.',
        'Pas le temps pour l’escalade cette semaine, dommage.',
        'Après l’escalade je dors toujours comme une pierre.',
        'J’ai déjeuné avec Maëlle et nous avons beaucoup ri.',
        'Maëlle dit qu’elle va partir avant la fin du mois.',
        'Je suis allé au cinéma avec Maëlle hier soir.',
      ],
    ],
    [
      'A horta',
      'Caio',
      [
        'Passei a manhã toda na horta e não me arrependo.',
        'A horta está muito bonita depois da chuva de ontem.',
        'Hoje não consegui regar a horta porque cheguei tarde.',
        'Acho que a horta é a melhor coisa que já fiz.',
        'Almocei com o Caio e não falámos de outra coisa.',
        'O Caio disse que não vai mudar de cidade este ano.',
        'Hoje o Caio ligou muito cedo e eu não atendi.',
      ],
    ],
    [
      'Il coro',
      'Ludovica',
      [
        'Stasera il coro ha cantato meglio del solito.',
        'Non sono andata al coro perché ero troppo stanca.',
        'Credo che il coro sia la cosa più bella della settimana.',
        'Dopo il coro siamo rimasti fuori fino a tardi.',
        'Ho pranzato con Ludovica e abbiamo parlato di tutto.',
        'Ludovica dice che vuole cambiare città molto presto.',
        'Sono uscita con Ludovica anche se pioveva forte.',
      ],
    ],
  ])('finds the phrase "%s" and the person %s', async (phrase, person, bodies) => {
    expect(await findSubjects(bodies, { fillerBodies: [] })).toEqual({
      [phrase]: [0, 1, 2, 3],
      [person]: [4, 5, 6],
    });
  });

  it.each([
    [
      'Dutch',
      [
        'Vandaag was ik met Anna in de moestuin en het was mooi weer.',
        'Anna had geen tijd voor de moestuin, dus ging ik alleen.',
        'De moestuin is een rommel, zegt Anna.',
        'Na de yoga heb ik met Anna in de moestuin gewerkt.',
        'Yoga was zwaar.',
      ],
    ],
    [
      'Swedish',
      [
        'Idag var jag på yoga med Anna och det var skönt.',
        'Anna hade inte tid för yoga så jag gick själv.',
        'Efter yoga åt jag middag hos Anna i stan.',
        'Jag ringde Anna och vi pratade länge om yoga.',
      ],
    ],
    [
      'Danish',
      [
        'I dag var jeg til yoga med Anna, og det var godt for ryggen.',
        'Anna havde ikke tid, så jeg gik til yoga for mig selv.',
        'Efter yoga spiste jeg hos Anna inde i byen.',
        'Jeg ringede til Anna for at tale om yoga.',
      ],
    ],
    [
      'Russian',
      [
        'Сегодня ходила на yoga с Anna, было очень хорошо.',
        'У Anna не было времени на yoga, пошла одна.',
        'После yoga ужинали у Anna в центре города.',
        'Позвонила Anna, долго говорили про yoga и жизнь.',
      ],
    ],
  ])('suggests nothing in %s', async (_, bodies) => {
    expect(await findSubjects(bodies, { fillerBodies: [] })).toEqual({});
  });
});
