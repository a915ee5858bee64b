import { MOOD_PACKS } from '@weft/domain';

import { MOOD_GLYPHS } from './mood-glyphs';

it('has a distinct glyph for every mood of every pack', () => {
  const icons = MOOD_PACKS.flatMap(({ moods }) => moods.map(({ icon }) => icon));
  expect(Object.keys(MOOD_GLYPHS)).toEqual(icons);
  expect(new Set(icons.map((icon) => JSON.stringify(MOOD_GLYPHS[icon]))).size).toBe(35);
});

it.each(MOOD_PACKS.filter(({ isPro }) => isPro))('has two moods per score in $name', (pack) => {
  expect(pack.moods.map(({ score }) => score)).toEqual([1, 1, 2, 2, 3, 3, 4, 4, 5, 5]);
});
