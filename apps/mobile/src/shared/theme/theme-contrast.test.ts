import { MOOD_COLOURS, THREAD_COLOURS } from '@weft/domain';
import { ON_MOOD_COLOUR, THEMES } from '@weft/tokens';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = ['background', 'surface', 'surfaceMuted', 'primaryContainer', 'accentContainer'];
const BACKGROUNDS_BY_FOREGROUND = {
  text: [...SURFACES, 'errorContainer'],
  textSecondary: SURFACES,
  primary: SURFACES,
  onPrimary: ['primary'],
  accentText: ['background', 'surface', 'accentContainer'],
  error: ['background', 'surface', 'errorContainer'],
};

/** WCAG 2 relative luminance. */
function calculateLuminance(colour) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(colour.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function hasTextContrast(colours) {
  const luminances = colours.map((colour) => calculateLuminance(colour) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances) >= MIN_TEXT_CONTRAST;
}

const listFailures = (pairs) => pairs.filter((pair) => !hasTextContrast(pair));

it('places the 4.5:1 boundary on white between #767676 and #777777', () => {
  expect(hasTextContrast(['#767676', '#FFFFFF'])).toBe(true);
  expect(hasTextContrast(['#777777', '#FFFFFF'])).toBe(false);
});

it('has 4.5:1 between ON_MOOD_COLOUR and every mood colour', () => {
  const pairs = Object.values(MOOD_COLOURS).map((colour) => [ON_MOOD_COLOUR, colour]);
  expect(listFailures(pairs)).toEqual([]);
});

describe.each(THEMES)('$name', (theme) => {
  it.each(['light', 'dark'])('has 4.5:1 for every text and thread colour in %s mode', (mode) => {
    const palette = theme[mode];
    const textPairs = Object.entries(BACKGROUNDS_BY_FOREGROUND).flatMap(([token, backgrounds]) =>
      backgrounds.map((background) => [palette[token], palette[background]]),
    );
    const threadPairs = THREAD_COLOURS.flatMap((colour) => [
      [colour[mode], palette.background],
      [colour[mode], palette.surface],
    ]);
    expect(listFailures([...textPairs, ...threadPairs])).toEqual([]);
  });
});
