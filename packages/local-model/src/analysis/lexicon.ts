import lemmasByClassAndRarity from './generated/lexicon.json';

/** WordNet's class of the most frequent noun sense, or the kind of word when it is no common noun. */
export type WordClass = keyof typeof lemmasByClassAndRarity;

interface LexiconEntry {
  wordClass: WordClass;
  rarity: number;
}

const UNLISTED_WORD_RARITY = 16;

const LEXICON = new Map<string, LexiconEntry>();
for (const [wordClass, lemmasByRarity] of Object.entries(lemmasByClassAndRarity)) {
  for (const [rarity, lemmas] of Object.entries(lemmasByRarity)) {
    const lexiconEntry = { wordClass: wordClass as WordClass, rarity: Number(rarity) };
    for (const lemma of lemmas.split(' ')) LEXICON.set(lemma, lexiconEntry);
  }
}

/** Returns undefined when the English lexicon does not list `lemma`. */
export function getWordClass(lemma: string): WordClass | undefined {
  return LEXICON.get(lemma)?.wordClass;
}

/** Returns log2 of the English frequency rank of `lemma`: 6 for "day", 13 for "pottery", 16 at most. */
export function getRarity(lemma: string): number {
  return LEXICON.get(lemma)?.rarity ?? UNLISTED_WORD_RARITY;
}
