import { MOOD_COLOURS, type MoodScore, type ProFeature, THREAD_COLOURS } from '@weft/domain';
import { THEMES } from '@weft/tokens';
import { Circle, G, Path, Rect } from 'react-native-svg';

import {
  IllustrationFrame,
  MoodMarker,
  ThreadPath,
} from '@/shared/illustrations/illustration-frame';
import { ThreadsIllustration } from '@/shared/illustrations/threads-illustration';
import { useAppearance, useThreadColours } from '@/shared/theme/appearance-context';

/** Drawings are centred on x = 0, with threads that reach the screen edges at every scale. */
const DRAWING_HEIGHT = 180;
const FRAME_CENTRE_X = 195;
const [TERRACOTTA, BLUE, PLUM] = THREAD_COLOURS;

const DRAWINGS = {
  discovery: DiscoveryDrawing,
  summaries: SummaryDrawing,
  insights: InsightsDrawing,
  pdfExport: BookDrawing,
  appearance: ThemesDrawing,
};

export function FeatureIllustration({ feature, height }: { feature: ProFeature; height: number }) {
  if (feature === 'unlimitedThreads') return <ThreadsIllustration height={height} />;
  const Drawing = DRAWINGS[feature];
  return (
    <IllustrationFrame height={height}>
      <G transform={`translate(${FRAME_CENTRE_X} 0) scale(${height / DRAWING_HEIGHT})`}>
        <Drawing />
      </G>
    </IllustrationFrame>
  );
}

function Page(frame: Record<'x' | 'y' | 'width' | 'height', number>) {
  const { colours } = useAppearance();
  return (
    <Rect {...frame} rx={10} fill={colours.surface} stroke={colours.border} strokeWidth={1.5} />
  );
}

function TextLines({ x, y, widths }: { x: number; y: number; widths: number[] }) {
  return (
    <Path
      d={widths.map((width, index) => `M${x} ${y + index * 15}h${width}`).join('')}
      stroke={useAppearance().colours.border}
      strokeWidth={5}
      strokeLinecap="round"
    />
  );
}

/** Three entries, with a thread through the word that they share. */
function DiscoveryDrawing() {
  const { colours } = useAppearance();
  const entries = [
    { x: -160, y: 34, wordX: -118, wordY: 116 },
    { x: -48, y: 14, wordX: 4, wordY: 51 },
    { x: 64, y: 44, wordX: 108, wordY: 111 },
  ];
  return (
    <>
      {entries.map(({ x, y }) => (
        <G key={x}>
          <Page x={x} y={y} width={96} height={122} />
          <TextLines x={x + 16} y={y + 22} widths={[40, 64, 56, 64, 60, 34]} />
        </G>
      ))}
      <Path
        d="M-290 70C-220 70-200 116-118 116C-50 116-66 51 4 51C70 51 44 111 108 111C190 111 200 66 290 66"
        stroke={useThreadColours(TERRACOTTA.light).foreground}
        strokeWidth={4}
      />
      {entries.map(({ wordX, wordY }) => (
        <Rect
          key={wordX}
          x={wordX - 19}
          y={wordY - 7}
          width={38}
          height={14}
          rx={7}
          fill={colours.accent}
        />
      ))}
      <Path
        d="M92 4q2 13 15 15q-13 2-15 15q-2-13-15-15q13-2 15-15ZM120 20q1 6 7 7q-6 1-7 7q-1-6-7-7q6-1 7-7Z"
        fill={colours.primary}
      />
    </>
  );
}

/** An open book with a month's text and its mood line. */
function SummaryDrawing() {
  const { colours } = useAppearance();
  return (
    <>
      <ThreadPath
        colour={PLUM.light}
        path="M-290 60C-210 60-210 130-130 130H130C210 130 200 50 290 50"
      />
      <Rect x={-140} y={20} width={280} height={150} rx={10} fill={colours.primary} />
      <Path
        d="M0 20C-30 6-90 6-131 12V158C-90 152-30 152 0 164C30 152 90 152 131 158V12C90 6 30 6 0 20V164"
        fill={colours.surface}
        stroke={colours.border}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Path d="M-110 38h56" stroke={colours.primary} strokeWidth={7} strokeLinecap="round" />
      <TextLines x={-111} y={60} widths={[90, 82, 90, 52]} />
      <Path d="M-112 117v22" stroke={colours.accent} strokeWidth={3} strokeLinecap="round" />
      <TextLines x={-101} y={121} widths={[78, 46]} />
      <Path
        d="M30 98C50 98 46 72 66 72C86 72 82 42 102 42"
        stroke={colours.primary}
        strokeWidth={3}
      />
      <MoodMarker x={30} y={98} score={2} size={22} />
      <MoodMarker x={66} y={72} score={3} size={22} />
      <MoodMarker x={102} y={42} score={5} size={28} />
      <TextLines x={21} y={135} widths={[88]} />
    </>
  );
}

const BAR_SCORES: MoodScore[] = [3, 2, 3, 4, 4, 5, 4];

function InsightsDrawing() {
  const { colours } = useAppearance();
  return (
    <>
      <Path
        d="M-290 70H290M-290 122H290M-290 174H290"
        stroke={colours.border}
        strokeWidth={1.5}
        strokeDasharray="3 6"
      />
      {BAR_SCORES.map((score, index) => {
        const x = (index - 3) * 45;
        const y = 174 - score * 26;
        return (
          <G key={x}>
            <Rect
              x={x - 17}
              y={y}
              width={34}
              height={score * 26}
              rx={9}
              fill={MOOD_COLOURS[score]}
            />
            <MoodMarker x={x} y={y - 22} score={score} size={30} />
          </G>
        );
      })}
    </>
  );
}

/** A cover in front of a page with a photo. */
function BookDrawing() {
  const { colours } = useAppearance();
  return (
    <>
      <ThreadPath
        colour={BLUE.light}
        path="M-290 120C-200 120-190 56-90 70L90 116C190 130 200 60 290 60"
      />
      <G transform="rotate(6 54 90)">
        <Page x={-4} y={16} width={116} height={150} />
        <Rect x={16} y={34} width={80} height={54} rx={5} fill={MOOD_COLOURS[2]} />
        <Circle cx={77} cy={50} r={7} fill={MOOD_COLOURS[5]} />
        <Path d="M16 76Q38 50 58 72Q76 60 96 76V83q0 5-5 5H21q-5 0-5-5Z" fill={MOOD_COLOURS[4]} />
        <TextLines x={19} y={106} widths={[74, 68, 42]} />
      </G>
      <G transform="rotate(-6 -52 90)">
        <Rect x={-112} y={12} width={118} height={156} rx={8} fill={colours.primary} />
        <Path d="M-98 12V168" stroke={colours.onPrimary} strokeOpacity={0.3} strokeWidth={2} />
        <Path
          d="M-76 50h60M-64 66h36"
          stroke={colours.onPrimary}
          strokeWidth={6}
          strokeLinecap="round"
        />
        <Path
          d="M-97 132C-70 132-70 108-46 108S-20 126 6 126"
          stroke={colours.onPrimary}
          strokeWidth={2.5}
        />
        <Circle cx={-46} cy={108} r={9} fill={colours.accent} />
      </G>
    </>
  );
}

/** A fan of theme swatches. */
function ThemesDrawing() {
  const { isDark } = useAppearance();
  return THEMES.slice(0, 5).map((theme, index) => {
    const palette = isDark ? theme.dark : theme.light;
    return (
      <G key={theme.id} transform={`rotate(${(index - 2) * 9} 0 460)`}>
        <Rect
          x={-42}
          y={10}
          width={84}
          height={132}
          rx={12}
          fill={palette.primaryContainer}
          stroke={palette.primary}
          strokeWidth={1.5}
        />
        <MoodMarker x={-12} y={42} score={index + 1} size={28} />
        <Path
          d="M-27 80h50M-27 94h34"
          stroke={palette.surface}
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Rect x={-30} y={112} width={38} height={14} rx={7} fill={palette.primary} />
      </G>
    );
  });
}
