import { THREAD_COLOURS } from '@weft/domain';
import { G, Path, Rect } from 'react-native-svg';

import {
  IllustrationFrame,
  MoodMarker,
  ThreadPath,
} from '@/shared/illustrations/illustration-frame';
import { useAppearance } from '@/shared/theme/appearance-context';

const [TERRACOTTA, BLUE] = THREAD_COLOURS;
const PHONE_OFFSETS = [40, 294];

/** Two threads that run from one phone through a cloud to another. */
export function SyncIllustration() {
  const { colours } = useAppearance();
  const outline = { fill: colours.surface, stroke: colours.primary, strokeWidth: 2.5 };
  return (
    <IllustrationFrame height={140}>
      <ThreadPath
        colour={BLUE.light}
        path="M-6 58C30 58 50 106 92 104C130 102 132 48 195 48C258 48 260 104 298 104C340 104 360 62 396 62"
      />
      <ThreadPath
        colour={TERRACOTTA.light}
        path="M-6 108C30 108 52 56 92 56C126 56 136 74 195 74C254 74 264 56 298 56C338 56 360 106 396 106"
      />
      <Path
        {...outline}
        fill={colours.primaryContainer}
        strokeLinejoin="round"
        d="M166 88a23 23 0 0 1-3-45.8a32 32 0 0 1 62-3a24.5 24.5 0 0 1-1 48.8z"
      />
      <Path
        d="M182 57l9 9l18-19"
        stroke={colours.primary}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {PHONE_OFFSETS.map((offset) => (
        <G key={offset} transform={`translate(${offset} 30)`}>
          <Rect {...outline} width={56} height={100} rx={12} />
          <MoodMarker x={28} y={32} score={5} size={26} />
          <Path
            d="M13 61h30M13 71h30M13 81h18"
            stroke={colours.border}
            strokeWidth={3.5}
            strokeLinecap="round"
          />
        </G>
      ))}
    </IllustrationFrame>
  );
}
