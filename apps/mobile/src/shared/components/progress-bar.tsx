import { radius } from '@weft/tokens';
import { View } from 'react-native';

import { createStyleHook } from '../theme/appearance-context';

/** `fraction` is in [0, 1]. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles();
  const percentage = Math.round(Math.min(fraction, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createStyleHook((colours) => ({
  track: {
    alignSelf: 'stretch',
    height: 8,
    borderRadius: radius.round,
    overflow: 'hidden',
    backgroundColor: colours.border,
  },
  fill: { height: '100%', borderRadius: radius.round, backgroundColor: colours.primary },
}));
