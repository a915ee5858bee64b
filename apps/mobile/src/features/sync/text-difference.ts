const splitWords = (text: string) => text.split(/(\s+)/);

function countCommonWords(first: readonly string[], second: readonly string[]): number {
  const index = first.findIndex((word, wordIndex) => word !== second[wordIndex]);
  return index === -1 ? first.length : index;
}

/** Splits `text` around the passage from its first to its last word that differs from `otherText`. */
export function splitAtDifference(text: string, otherText: string) {
  const words = splitWords(text);
  const otherWords = splitWords(otherText);
  const startIndex = countCommonWords(words, otherWords);
  const endIndex =
    words.length -
    countCommonWords(words.slice(startIndex).reverse(), otherWords.slice(startIndex).reverse());
  return {
    prefix: words.slice(0, startIndex).join(''),
    difference: words.slice(startIndex, endIndex).join(''),
    suffix: words.slice(endIndex).join(''),
  };
}
