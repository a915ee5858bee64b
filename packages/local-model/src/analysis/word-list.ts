/** Parses a list of words that are separated by whitespace. */
export function parseWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}
