// Every repetition is bounded or ends at the next opening delimiter, so matching takes linear time.
const MEDIA_PATTERN = /!?\[([^[\]\n]*)\]\(dayone\\?-moment:([^()\s]*)\)/g;
const MEDIA_LINE_PATTERN = new RegExp(`^(?:${MEDIA_PATTERN.source} ?)+$\\n{0,2}`, 'gm');
const ESCAPE_PATTERN = /\\([!-/:-@[-`{-~])/g;
const MARKUP_PATTERN = new RegExp(
  [
    ESCAPE_PATTERN,
    /^```[^`\n]*\n([^`]*)\n```$/,
    /\B`([^`\n]+)`/,
    /!?\[([^[\]\n]*)\]\(([a-z][a-z\d]*:(?:[^()\s]|\([^()\s]*\)){0,2000})\)/,
    /\B\*\*(?!\s|\*\*)((?:\\.|[^\\\n]){0,1000}?(?:\\.|[^\\\s]))\*\*(?!\*)/,
    /\B\*(?![\s*])((?:\\.|[^\\*\n]){0,1000}?(?:\\.|[^\\*\s]))\*(?!\*)\B/,
    /^#{1,6} +/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'gm',
);

const removeEscapes = (text: string) => text.replace(ESCAPE_PATTERN, '$1');

function removeMarkup(markdown: string): string {
  return markdown.replace(MARKUP_PATTERN, (_match, ...groups: (string | undefined)[]) => {
    const [escapedCharacter, codeBlock, codeSpan, linkText = '', linkTarget, bold, italic] = groups;
    const emphasis = bold ?? italic;
    if (emphasis !== undefined) return removeMarkup(emphasis);
    if (linkTarget === undefined) {
      return escapedCharacter ?? removeEscapes(codeBlock ?? codeSpan ?? '');
    }
    const [label, url] = [removeMarkup(linkText), removeEscapes(linkTarget)];
    return label === '' || label === url ? url : `${label} (${url})`;
  });
}

/**
 * Removes media placeholders, escapes, and heading, emphasis and code markers. Captions and lists
 * are kept.
 */
export function convertToPlainText(markdown: string): string {
  const text = markdown
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(MEDIA_PATTERN, (placeholder: string, caption: string) => caption || placeholder)
    .replace(MEDIA_LINE_PATTERN, '')
    .replace(MEDIA_PATTERN, (match: string, _caption, _target, offset: number, input: string) =>
      // A placeholder between two words leaves a space.
      /^\S[^\s.,;:!?)\\]$/.test(input.charAt(offset - 1) + input.charAt(offset + match.length))
        ? ' '
        : '',
    );
  return removeMarkup(text).trim();
}

/** Returns the identifiers of the photo placeholders in `markdown`. */
export function listPhotoIdentifiers(markdown: string): string[] {
  return [...markdown.matchAll(MEDIA_PATTERN)].flatMap(
    ([, , target = '']) => /^\/+([^/]+)$/.exec(removeEscapes(target))?.[1] ?? [],
  );
}
