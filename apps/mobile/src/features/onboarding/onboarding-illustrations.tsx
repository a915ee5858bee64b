import { MOOD_COLOURS, type MoodScore, THREAD_COLOURS } from '@weft/domain';
import { Circle, Path, Rect } from 'react-native-svg';

import {
  IllustrationFrame,
  MoodMarker,
  ThreadPath,
} from '@/shared/illustrations/illustration-frame';
import { useAppearance } from '@/shared/theme/appearance-context';

const HEIGHT = 290;
const CELL_PITCH = 50;
const CELL_SIZE = 42;
const WEEK_SCORES: (MoodScore | null)[][] = [
  [null, 3, 2, 1, 2, null, 3],
  [2, 3, null, 3, 4, 4, null],
  [3, 4, 4, null, 5, 4, 5],
  [4, null, 5, 4, 5, null, null],
];

export function CalendarIllustration() {
  const { colours } = useAppearance();
  return (
    <IllustrationFrame height={HEIGHT}>
      {WEEK_SCORES.flat().map((score, index) => (
        <Rect
          key={index}
          x={24 + (index % 7) * CELL_PITCH}
          y={48 + Math.floor(index / 7) * CELL_PITCH}
          width={CELL_SIZE}
          height={CELL_SIZE}
          rx={12}
          fill={score ? MOOD_COLOURS[score] : colours.surfaceMuted}
        />
      ))}
      <MoodMarker x={145} y={66} score={2} size={60} />
      <MoodMarker x={95} y={169} score={4} size={60} />
      <MoodMarker x={247} y={222} score={5} size={76} />
    </IllustrationFrame>
  );
}

export function PrivacyIllustration() {
  const { colours } = useAppearance();
  const [terracotta, blue, plum] = THREAD_COLOURS;
  return (
    <IllustrationFrame height={HEIGHT}>
      <Circle cx={195} cy={145} r={138} fill={colours.primaryContainer} />
      <Rect x={125} y={24} width={140} height={242} rx={26} fill={colours.background} />
      <ThreadPath colour={terracotta.light} path="M130 112C165 112 170 76 200 76S235 118 260 118" />
      <ThreadPath colour={blue.light} path="M130 186C180 186 205 132 260 150" />
      <ThreadPath colour={plum.light} path="M130 148C180 148 190 214 260 200" />
      <MoodMarker x={200} y={76} score={5} size={32} />
      <MoodMarker x={228} y={146} score={4} size={28} />
      <Rect
        x={125}
        y={24}
        width={140}
        height={242}
        rx={26}
        stroke={colours.primary}
        strokeWidth={5}
      />
      <Circle
        cx={266}
        cy={228}
        r={37}
        fill={colours.primary}
        stroke={colours.primaryContainer}
        strokeWidth={6}
      />
      <Path d="M256 224v-6a10 10 0 0 1 20 0v6" stroke={colours.onPrimary} strokeWidth={3.5} />
      <Rect x={251} y={223} width={30} height={22} rx={5} fill={colours.onPrimary} />
    </IllustrationFrame>
  );
}
