import { type Language, LANGUAGES } from './language';
import { type Token, WORD_TAGS } from './tokens';

/** Increment with any change to tokenization, language detection, tags or lemmas. */
const ANALYSIS_VERSION = '1';

/**
 * Returns `version|language|tags|lemmas`, with one digit per tag, and a comma-separated lemma per
 * token that is empty when it equals the token's form. Tokenization is cheap and is not stored.
 */
export function serializeAnalysis(language: Language, tokens: readonly Token[]): string {
  const tags = tokens.map((token) => WORD_TAGS.indexOf(token.tag)).join('');
  const lemmas = tokens.map((token) => (token.lemma === token.form ? '' : token.lemma)).join(',');
  return [ANALYSIS_VERSION, language, tags, lemmas].join('|');
}

/**
 * Sets the `tag` and `lemma` of each of `tokens` and returns the language. Returns null, with
 * `tokens` unchanged, when `serializedAnalysis` has another version or does not fit them.
 */
export function restoreAnalysis(
  serializedAnalysis: string,
  tokens: readonly Token[],
): Language | null {
  const [version, languageCode, tags = '', joinedLemmas = ''] = serializedAnalysis.split('|');
  const language = LANGUAGES.find((code) => code === languageCode);
  if (version !== ANALYSIS_VERSION || !language || tags.length !== tokens.length) return null;
  const lemmas = joinedLemmas.split(',');
  tokens.forEach((token, index) => {
    token.tag = WORD_TAGS[Number(tags[index])] ?? 'untagged';
    token.lemma = lemmas[index] || token.form;
  });
  return language;
}
