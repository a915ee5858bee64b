import fc from 'fast-check';

import { buildExcerpt } from './excerpt';
import { findSearchMatches, foldSearchText, parseSearchTerms } from './search';

function formatExcerpt(text, query) {
  return buildExcerpt(text, findSearchMatches(text, parseSearchTerms(query)))
    .map((segment) => (segment.isHighlighted ? `[${segment.text}]` : segment.text))
    .join('');
}

it.each([
  ['👨‍👩‍👧 at the Cafe\u0301 Zoë', 'café ZOE', '👨‍👩‍👧 at the [Cafe\u0301] [Zoë]'],
  ['Große Straße', 'strasse', 'Große [Straße]'],
  ['今天去公园散步', '公园', '今天去[公园]散步'],
  ['A first sentence that is long enough to skip.\nThen the kiln.', 'kiln', 'Then the [kiln].'],
  [
    'one two three four five six seven eight nine ten kiln',
    'kiln',
    '…four five six seven eight nine ten [kiln]',
  ],
  ['pottery', 'pot otter', '[pot][ter]y'],
])('highlights the original characters of %j for %j', (text, query, expectedExcerpt) => {
  expect(formatExcerpt(text, query)).toBe(expectedExcerpt);
});

it('highlights a term wherever the folded text contains it, without splitting a character', () => {
  const textArbitrary = fc.string({ unit: 'grapheme', maxLength: 60, size: 'max' });
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (before, after) => {
      const text = `${before} CRÈME ${after}`;
      expect(foldSearchText(text)).toContain('creme');
      const excerpt = formatExcerpt(text, 'creme');
      expect(excerpt).toContain('[CRÈME]');
      expect(excerpt.isWellFormed()).toBe(true);
    }),
  );
});
