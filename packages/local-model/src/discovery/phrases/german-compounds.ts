import { isCapitalized } from '../../analysis/tokens';
import { filterInBatches, type Task, visitInBatches } from '../../scheduling/task-runner';
import { appendToGroup, type Corpus, findMentions, type Mention } from '../corpus';
import { getFirstWord } from '../mentions';

const MIN_PART_LENGTH = 4;

/** Returns a function that finds the German nouns that begin or end with a term: "Chorprobe" for "chor". */
export function* indexGermanCompounds(corpus: Corpus): Task<(term: string) => Task<Mention[]>> {
  const compoundsByPart = new Map<string, string[]>();
  const hasGermanEntry = corpus.entries.some(({ language }) => language === 'de');
  yield* visitInBatches(hasGermanEntry ? corpus.positionsByTerm.keys() : [], (compound) => {
    for (let length = MIN_PART_LENGTH; length <= compound.length - MIN_PART_LENGTH; length++) {
      for (const part of [compound.slice(0, length), compound.slice(-length)]) {
        if (corpus.positionsByTerm.has(part)) appendToGroup(compoundsByPart, part, compound);
      }
    }
  });
  return function* findCompoundMentions(term) {
    let mentions: Mention[] = [];
    for (const compound of compoundsByPart.get(term) ?? []) {
      const isGermanNoun = (mention: Mention) => {
        const word = getFirstWord(mention);
        return mention.entry.language === 'de' && word?.lemma === compound && isCapitalized(word);
      };
      mentions = mentions.concat(
        yield* filterInBatches(yield* findMentions(corpus, compound), isGermanNoun),
      );
    }
    return mentions;
  };
}
