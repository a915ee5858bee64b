import { francAll } from 'franc-min';
import stopWordsByLanguage from 'stopwords-iso';

import { getWordClass } from './lexicon';
import { getShare } from './share';
import type { Token } from './tokens';
import { parseWordSet } from './word-list';

/** The languages without a tagger, with franc's ISO 639-3 code for each. */
const FRANC_CODES = { es: 'spa', de: 'deu', fr: 'fra', pt: 'por', it: 'ita' } as const;
const STEMMED_LANGUAGES = ['es', 'de', 'fr', 'pt', 'it'] as const;

/** `other` is an unsupported language, and `undetermined` a text that is too short to identify. */
export const LANGUAGES = ['en', ...STEMMED_LANGUAGES, 'other', 'undetermined'] as const;
export type Language = (typeof LANGUAGES)[number];

const STOP_WORDS = new Map<Language, ReadonlySet<string>>(
  STEMMED_LANGUAGES.map((language) => [language, new Set(stopWordsByLanguage[language])]),
);

/** The stop words of unsupported languages that franc mistakes for supported ones. */
const SIMILAR_STOP_WORDS = (['af', 'ca', 'da', 'nl', 'no', 'ro', 'sv'] as const).map(
  (language) => new Set(stopWordsByLanguage[language]),
);
const ENGLISH_STOP_WORDS = new Set(stopWordsByLanguage.en);
/** Frequent English words that are rare in other Latin-script languages. */
const ENGLISH_MARKERS = parseWordSet(`
  the and with that this it my but she they you his them our not from were been would could
  about after which what when then there just got went did didnt dont cant very
  some out up off into again today
  bought brought came drank drove felt found gave kept left lost made ran said saw slept
  spent swam thought told took tried woke wrote
`);
const MIN_ENGLISH_MARKER_SHARE = 0.12;
const MIN_ENGLISH_WORD_SHARE = 0.6;
const MIN_STOP_WORD_SHARE = 0.25;
/** franc scores its best guess 1. It often confuses related languages in a short text. */
const MIN_FRANC_SCORE = 0.93;
const MIN_IDENTIFIABLE_LENGTH = 30;
const SAMPLE_TOKEN_COUNT = 60;
const SAMPLE_LENGTH = 200;
const MIN_LATIN_SHARE = 0.25;

/** An undetermined text is tested against the stop words of every stemmed language. */
export function isStopWord(token: Token, language: Language): boolean {
  if (language === 'undetermined') return STEMMED_LANGUAGES.some((code) => isStopWord(token, code));
  return STOP_WORDS.get(language)?.has(token.text.toLowerCase()) ?? false;
}

function isEnglishWord({ form }: Token): boolean {
  const stem = form.replace(/(?:ing|ed|es|s)$/, '');
  if (ENGLISH_MARKERS.has(form) || ENGLISH_STOP_WORDS.has(form)) return true;
  return [form, stem, `${stem}e`, stem.replace(/(.)\1$/, '$1')].some(getWordClass);
}

function getWordShare(tokens: readonly Token[], words: ReadonlySet<string>): number {
  return getShare(tokens, (token) => words.has(token.text.toLowerCase()));
}

/** Returns the stemmed languages whose stop words are frequent in `tokens`, most frequent first. */
function rankStemmedLanguages(tokens: readonly Token[]) {
  return STEMMED_LANGUAGES.map((language) => ({
    language,
    share: getShare(tokens, (token) => isStopWord(token, language)),
  }))
    .filter(({ share }) => share >= MIN_STOP_WORD_SHARE)
    .sort((first, second) => second.share - first.share);
}

/** Returns true when an unsupported language has more than `stopWordShare` of `tokens`. */
function isSimilarLanguage(tokens: readonly Token[], stopWordShare: number): boolean {
  return SIMILAR_STOP_WORDS.some((words) => getWordShare(tokens, words) > stopWordShare);
}

/** Recognizes notes such as "Frost. Lentil soup.", which have no function words. */
function isTerseEnglish(tokens: readonly Token[]): boolean {
  const longTokens = tokens.filter((token) => token.form.length > 2);
  const share = getShare(longTokens, isEnglishWord);
  if (share === 1) return true;
  return (
    share >= MIN_ENGLISH_WORD_SHARE &&
    rankStemmedLanguages(longTokens).length === 0 &&
    !isSimilarLanguage(tokens, getWordShare(tokens, ENGLISH_STOP_WORDS))
  );
}

/** Requires that stop words and franc's trigrams agree. */
function identifyLanguage(tokens: readonly Token[], text: string): Language {
  const francScores = new Map(francAll(text.slice(0, SAMPLE_LENGTH)));
  const candidate = rankStemmedLanguages(tokens).find(
    ({ language }) => (francScores.get(FRANC_CODES[language]) ?? 0) >= MIN_FRANC_SCORE,
  );
  const share = candidate?.share ?? getWordShare(tokens, ENGLISH_STOP_WORDS);
  if (isSimilarLanguage(tokens, share)) return 'other';
  return candidate?.language ?? (francScores.get('eng') === 1 ? 'en' : 'other');
}

/** Identifies the language of `text` from its first words. `tokens` are the words of `text`. */
export function detectLanguage(text: string, tokens: readonly Token[]): Language {
  const sample = tokens.slice(0, SAMPLE_TOKEN_COUNT);
  if (getWordShare(sample, ENGLISH_MARKERS) >= MIN_ENGLISH_MARKER_SHARE) return 'en';
  const sampleText = sample.map((token) => token.text).join(' ');
  const isLatinScript =
    sample.length === SAMPLE_TOKEN_COUNT || sampleText.length > text.length * MIN_LATIN_SHARE;
  if (isLatinScript && isTerseEnglish(sample)) return 'en';
  if (text.length < MIN_IDENTIFIABLE_LENGTH) return 'undetermined';
  return isLatinScript ? identifyLanguage(sample, sampleText) : 'other';
}
