import type { Mood } from '@weft/domain';
import { ON_MOOD_COLOUR } from '@weft/tokens';
import { memo } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { MOOD_GLYPHS } from './mood-glyphs';

export const MOOD_SHAPE_SIZE = 32;

/** The mood's circle and glyph, for use inside an Svg. */
export function MoodShape({ mood }: { mood: Mood }) {
  const glyph = MOOD_GLYPHS[mood.icon];
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Circle cx={16} cy={16} r={16} fill={mood.colour} />
      {glyph && <Path d={glyph.stroke} stroke={ON_MOOD_COLOUR} strokeWidth={1.7} />}
      {glyph?.boldStroke ? (
        <Path d={glyph.boldStroke} stroke={ON_MOOD_COLOUR} strokeWidth={2.2} />
      ) : null}
      {glyph?.fill ? <Path d={glyph.fill} fill={ON_MOOD_COLOUR} /> : null}
    </G>
  );
}

/** Decorative: the enclosing element names the mood. */
export const MoodIcon = memo(function MoodIcon({ mood, size = 24 }: { mood: Mood; size?: number }) {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${MOOD_SHAPE_SIZE} ${MOOD_SHAPE_SIZE}`}
    >
      <MoodShape mood={mood} />
    </Svg>
  );
});
