import Svg, { Circle, Path } from 'react-native-svg';

import { useAppearance } from '../theme/appearance-context';

export function LoopIllustration() {
  const { colours } = useAppearance();
  return (
    <Svg aria-hidden width="100%" height={130} viewBox="0 0 350 130" fill="none">
      <Path
        d="M10 80C70 80 85 19 130 19C175 19 170 76 134 84C108 88 104 54 152 44C178 39 200 41 218 47"
        stroke={colours.primary}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path
        d="M244 66C275 84 310 70 342 49"
        stroke={colours.textSecondary}
        strokeWidth={1.5}
        strokeDasharray="2 7"
        strokeLinecap="round"
      />
      <Circle cx={230} cy={55} r={9} fill={colours.accent} />
    </Svg>
  );
}
