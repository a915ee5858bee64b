import { francAll } from 'franc-min';
import stopWordsByLanguage from 'stopwords-iso';

import { getWordClass } from './lexicon';
import { getShare } from './share';
import type { Token } from './tokens';
import { parseWordSet } from './word-list';

/** The languages without a tagger, with franc's ISO 639-3 code for each. */
const FRANC_CODES = { es: 'spa', de: 'deu', fr: 'fra', pt: 'por', it: 'ita' } as const;
export const STEMMED_LANGUAGES = ['es', 'de', 'fr', 'pt', 'it'] as const;

/** `other` is an unsupported language, and `undetermined` a text that is too short to identify. */
export const LANGUAGES = ['en', ...STEMMED_LANGUAGES, 'other', 'undetermined'] as const;
export type Language = (typeof LANGUAGES)[number];

const STOP_WORDS = new Map<Language, ReadonlySet<string>>(
  STEMMED_LANGUAGES.map((language) => [language, new Set(stopWordsByLanguage[language])]),
);

/** English function words that are rare in other Latin-script languages. */
const ENGLISH_MARKERS = parseWordSet(`
  the and with that this it my but she they you his them our not from were been would could
  about after which what when then there just got went did didnt didn't dont don't can't very
  some out up off into again today was had her for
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
  return ENGLISH_MARKERS.has(form) || [form, stem, `${stem}e`].some(getWordClass);
}

/** Identifies the language of `text` from its first words. `tokens` are the words of `text`. */
export function detectLanguage(text: string, tokens: readonly Token[]): Language {
  const sample = tokens.slice(0, SAMPLE_TOKEN_COUNT);
  const sampleText = sample.map((token) => token.text).join(' ');
  const isShort = text.length < MIN_IDENTIFIABLE_LENGTH;
  const markerCount = sample.filter((token) => ENGLISH_MARKERS.has(token.form)).length;
  if (markerCount >= Math.max(1, sample.length * MIN_ENGLISH_MARKER_SHARE)) return 'en';
  if (sample.length < SAMPLE_TOKEN_COUNT && sampleText.length <= text.length * MIN_LATIN_SHARE) {
    return isShort ? 'undetermined' : 'other';
  }

  const candidates = STEMMED_LANGUAGES.map((language) => ({
    language,
    share: getShare(sample, (token) => isStopWord(token, language)),
  }))
    .filter(({ share }) => share >= MIN_STOP_WORD_SHARE)
    .sort((first, second) => second.share - first.share);
  const longTokens = sample.filter((token) => token.form.length > 2);
  if (getShare(longTokens, isEnglishWord) >= MIN_ENGLISH_WORD_SHARE) {
    const hasForeignStopWords = candidates.some(
      ({ language }) =>
        getShare(longTokens, (token) => isStopWord(token, language)) >= MIN_STOP_WORD_SHARE,
    );
    if (!hasForeignStopWords || longTokens.every(isEnglishWord)) return 'en';
  }
  if (isShort) return 'undetermined';

  const francScores = new Map(francAll(sampleText.slice(0, SAMPLE_LENGTH)));
  const isPlausible = (francCode: string) => (francScores.get(francCode) ?? 0) >= MIN_FRANC_SCORE;
  const candidate = candidates.find(({ language }) => isPlausible(FRANC_CODES[language]));
  return candidate?.language ?? (francScores.get('eng') === 1 ? 'en' : 'other');
}
