/** SVG path data on a 32 by 32 grid, drawn on top of the mood's colour. */
export interface MoodGlyph {
  stroke: string;
  boldStroke?: string;
  fill?: string;
}

const EYES = 'M11.7 12.5v1.6M20.3 12.5v1.6';
const CLOSED_EYES = 'M9.3 13Q11.5 15.6 13.7 13M18.3 13Q20.5 15.6 22.7 13';
const HIGH_CLOUD = 'M11 18a3.6 3.6 0 0 1-.3-7.2a5.2 5.2 0 0 1 10-.4a3.8 3.8 0 0 1 .5 7.6';

const drawCircle = (x: number, y: number, radius: number) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;
/** `x` and `y` locate the bottom tip. */
const drawHeart = (x: number, y: number) =>
  `M${x} ${y}l-3-3.1a1.95 1.95 0 0 1 3-2.5a1.95 1.95 0 0 1 3 2.5Z`;
const drawStar = (x: number, y: number) =>
  `M${x} ${y - 3.8}q.8 3 3.8 3.8q-3 .8-3.8 3.8q-.8-3-3.8-3.8q3-.8 3.8-3.8Z`;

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

  'feelings.tearful': {
    stroke: 'M9.3 13.6Q12 14 13.6 11.6M22.7 13.6Q20 14 18.4 11.6',
    fill: 'M11.5 24.5Q12 19 16 19T20.5 24.5Q16 23 11.5 24.5ZM8.6 15.6l1.4 2.6a1.6 1.6 0 1 1-2.8 0ZM23.4 15.6l1.4 2.6a1.6 1.6 0 1 1-2.8 0Z',
  },
  'feelings.angry': {
    boldStroke: 'M11.7 15v.8M20.3 15v.8',
    stroke: 'M9 10L14 12.6M23 10L18 12.6M12 22.6Q16 19.6 20 22.6',
  },
  'feelings.sad': {
    boldStroke: 'M11.7 14.4v1.2M20.3 14.4v1.2',
    stroke: 'M8.8 11.6Q11.4 11.4 13 9.6M23.2 11.6Q20.6 11.4 19 9.6M12 22.8Q16 19.4 20 22.8',
  },
  'feelings.anxious': {
    stroke: `${drawCircle(11.5, 13.2, 2.1)}${drawCircle(20.5, 13.2, 2.1)}M10 21.6q1.5-2 3 0t3 0t3 0t3 0`,
  },
  'feelings.steady': { boldStroke: EYES, stroke: 'M12 20.6Q16 21.8 20 20.6' },
  'feelings.tired': {
    stroke: `M8.8 15.4Q11 16.8 13.4 15.4M18.6 15.4Q21 16.8 23.2 15.4${drawCircle(16, 22.2, 2)}M19.4 7h3.6l-3.6 4h3.6`,
  },
  'feelings.content': { stroke: `${CLOSED_EYES}M12 20Q16 23.4 20 20` },
  'feelings.grateful': {
    stroke: 'M9.5 13Q11.5 10.2 13.5 13M18.5 13Q20.5 10.2 22.5 13M11.4 19Q16 25.4 20.6 19',
    fill: drawCircle(7.6, 17, 1.4) + drawCircle(24.4, 17, 1.4),
  },
  'feelings.joyful': {
    stroke: 'M10.4 19H21.6Q20.6 25 16 25T10.4 19Z',
    fill: drawStar(11, 12.2) + drawStar(21, 12.2),
  },
  'feelings.loved': {
    stroke: 'M10.8 19.8Q16 25.6 21.2 19.8',
    fill: drawHeart(11, 16) + drawHeart(21, 16),
  },

  'weather.stormy': {
    stroke: HIGH_CLOUD,
    fill: 'M17.6 13.6L12.2 21.4H15.4L14.4 27L20 19H16.7Z',
  },
  'weather.frozen': {
    stroke:
      'M16 6.5v19M7.8 11.25l16.4 9.5M7.8 20.75l16.4-9.5M13.6 8L16 10.4L18.4 8M13.6 24L16 21.6L18.4 24M7.9 14.1l3.25-.9l-.9-3.3M24.1 17.9l-3.25 .9l.9 3.3M7.9 17.9l3.25 .9l-.9 3.3M24.1 14.1l-3.25-.9l.9-3.3',
  },
  'weather.rainy': { stroke: `${HIGH_CLOUD}ZM12 21.2l-1 3M16.5 21.2l-1.4 4.4M21 21.2l-1 3` },
  'weather.foggy': {
    stroke: 'M11 10h10M7.5 14h11M22 14h2.5M7.5 18h2.5M13.5 18h11M11 22h10',
  },
  'weather.cloudy': {
    stroke: 'M10.6 21.5a4.1 4.1 0 0 1-.4-8.2a5.8 5.8 0 0 1 11.2-.4a4.3 4.3 0 0 1 .2 8.6Z',
  },
  'weather.breezy': {
    stroke:
      'M8 12.5h7a2.5 2.5 0 1 0-2.3-3.5M6.5 16.2h16a2.8 2.8 0 1 0-2.6-3.9M9 20h8.5a2.5 2.5 0 1 1-2.3 3.5',
  },
  'weather.clearing': {
    stroke:
      'M10 23.5a3.2 3.2 0 0 1-.3-6.4a4.5 4.5 0 0 1 8.7-.3a3.4 3.4 0 0 1 .3 6.7ZM15.6 13.6a3.9 3.9 0 1 1 5.7 4.6M19 7v1.2M24.7 9.2l-.9 .9M27 14.8h-1.2M13.4 9.2l.9 .9',
  },
  'weather.moonlit': {
    stroke: 'M14 8a8.2 8.2 0 1 0 9.4 11A7.6 7.6 0 0 1 14 8Z',
    fill: drawStar(21.4, 11.4),
  },
  'weather.sunny': {
    stroke: `${drawCircle(16, 16, 4.4)}M16 6v2.4M16 23.6V26M6 16h2.4M23.6 16H26M8.9 8.9l1.7 1.7M21.4 21.4l1.7 1.7M8.9 23.1l1.7-1.7M21.4 10.6l1.7-1.7`,
  },
  'weather.rainbow': {
    stroke: 'M6 21v-1a10 10 0 0 1 20 0v1M9.5 21v-1a6.5 6.5 0 0 1 13 0v1M13 21v-1a3 3 0 0 1 6 0v1',
  },

  'garden.wilted': {
    stroke:
      'M9 25h8M13 25V12a4 4 0 0 1 8 0v1M17.6 19.6v-3a3.4 3.4 0 0 1 6.8 0v3l-1.9-1.2l-1.5 1.6l-1.5-1.6Z',
    fill: 'M13 17Q7.6 16.4 7.4 22Q12.4 21.6 13 17Z',
  },
  'garden.prickly': {
    stroke: 'M10 25h12M13.2 25V9.8a2.8 2.8 0 0 1 5.6 0V25',
    boldStroke: 'M13 19.4h-1.4a3 3 0 0 1-3-3v-2.6M19 17h1.4a3 3 0 0 0 3-3v-2.6',
  },
  'garden.fading': {
    stroke: 'M11 11.5C18 7.5 24.5 13 23.5 23.5C13 24.5 7.5 18 11 11.5ZM7.4 9Q13 12 18.6 18.8',
  },
  'garden.sluggish': {
    stroke:
      'M6.5 22.5H20a4 4 0 0 0 4-4V14l-1.6-3.2M24 14l1.8-3M13.6 22.5a6 6 0 1 1 6-6a3.6 3.6 0 0 1-3.6 3.2a3.6 3.6 0 0 1-3.8-3.2a1.8 1.8 0 0 1 3.4-.8',
  },
  'garden.resting': {
    stroke: 'M10.4 15.4C10.4 21 13 23.4 16 25C19 23.4 21.6 21 21.6 15.4M16 10q0-2 1.6-3.2',
    fill: 'M8.2 16Q8.2 9.4 16 9.4T23.8 16Z',
  },
  'garden.quiet': {
    stroke: 'M7.4 17.4a8.6 9.4 0 0 1 17.2 0ZM13.6 17.4l-.6 5a3 2.6 0 0 0 6 0l-.6-5',
    fill: drawCircle(12.2, 14, 1.2) + drawCircle(16, 11.6, 1.2) + drawCircle(19.8, 14, 1.2),
  },
  'garden.growing': {
    stroke:
      'M11 24.6h10M16 24.6V15.5M16 18C10.5 18.4 8 15.6 8 11.6C13 11.4 16 13.6 16 18ZM16 15.4C16 10.6 19 8 24 8.2C24 13 21 15.6 16 15.4Z',
  },
  'garden.rooted': {
    stroke:
      'M12.6 19.4H12a4.2 4.2 0 0 1-1-8.3a5 4.6 0 0 1 10 0a4.2 4.2 0 0 1-1 8.3h-.6M16 13V26M16 17l2.6-2.4M16 22q-1 3-5 3.2M16 22q1 3 5 3.2',
  },
  'garden.thriving': {
    stroke:
      'M12.9 12.1a3.6 3.6 0 1 1 6.2 0a3.6 3.6 0 1 1 1.9 5.9a3.6 3.6 0 1 1-5 3.7a3.6 3.6 0 1 1-5-3.7a3.6 3.6 0 1 1 1.9-5.9Z',
    fill: drawCircle(16, 16.4, 2.5),
  },
  'garden.fruitful': {
    stroke: `${drawCircle(11, 20.4, 3.5)}${drawCircle(20.8, 21.2, 3.5)}M11.6 16.8Q13 11.4 17 8Q17.4 13 20 17.6`,
    fill: 'M16.6 7.6Q22 5.4 24.8 10.4Q19.4 12.2 16.6 7.6Z',
  },
};
