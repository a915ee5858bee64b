import { THREAD_COLOURS } from '@weft/domain';
import { range } from 'es-toolkit';
import { Path } from 'react-native-svg';

import { useAppearance } from '../theme/appearance-context';
import { buildCurvePath } from './curve-path';
import { IllustrationFrame, MoodMarker, ThreadPath } from './illustration-frame';

const FULL_HEIGHT = 290;
const [TERRACOTTA, BLUE, PLUM] = THREAD_COLOURS;

/** Each point is [x, y] at FULL_HEIGHT, optionally followed by the score of a mood marker. */
const LINES: { colour: string; points: [number, number, number?][] }[] = [
  {
    colour: TERRACOTTA.light,
    points: [
      [-5, 64],
      [85, 114, 3],
      [200, 48, 5],
      [305, 143],
      [395, 104],
    ],
  },
  {
    colour: BLUE.light,
    points: [
      [-5, 170],
      [70, 218, 2],
      [190, 153],
      [300, 53, 4],
      [395, 33],
    ],
  },
  {
    colour: PLUM.light,
    points: [
      [-5, 243],
      [130, 168],
      [250, 238, 4],
      [395, 198],
    ],
  },
];

/** Three interwoven threads with moods on them. */
export function ThreadsIllustration({ height = FULL_HEIGHT }: { height?: number }) {
  const { colours } = useAppearance();
  const scale = height / FULL_HEIGHT;
  return (
    <IllustrationFrame height={height}>
      <Path
        d={range(1, 8)
          .map((index) => `M${index * 48.75} 0V${height}`)
          .join('')}
        stroke={colours.border}
        strokeWidth={1.5}
      />
      {LINES.map(({ colour, points }) => (
        <ThreadPath
          key={colour}
          colour={colour}
          path={buildCurvePath(points.map(([x, y]) => ({ x, y: y * scale })))}
        />
      ))}
      {LINES.flatMap(({ points }) => points).map(
        ([x, y, score]) =>
          score && <MoodMarker key={x} x={x} y={y * scale} score={score} size={20 + 24 * scale} />,
      )}
    </IllustrationFrame>
  );
}
