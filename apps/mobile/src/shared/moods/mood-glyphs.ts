/** SVG path data on a 32 by 32 grid, drawn on top of the mood's colour. */
export interface MoodGlyph {
  stroke: string;
  boldStroke?: string;
  fill?: string;
}

const EYES = 'M11.7 12.5v1.6M20.3 12.5v1.6';

/** Keyed by Mood.icon. */
export const MOOD_GLYPHS: Record<string, MoodGlyph> = {
  'everyday.awful': { stroke: 'M9.5 14.5L13.5 12.8M22.5 14.5L18.5 12.8M11 23.5Q16 17.5 21 23.5' },
  'everyday.low': { boldStroke: EYES, stroke: 'M11.5 22Q16 19 20.5 22' },
  'everyday.okay': { boldStroke: EYES, stroke: 'M11.5 21H20.5' },
  'everyday.good': { boldStroke: EYES, stroke: 'M11 19.5Q16 24 21 19.5' },
  'everyday.happy': {
    stroke: 'M9.5 13.5Q11.5 10.5 13.5 13.5M18.5 13.5Q20.5 10.5 22.5 13.5',
    fill: 'M10 18H22Q21 25 16 25T10 18Z',
  },
};
