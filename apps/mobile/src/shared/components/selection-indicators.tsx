import { durationMs, radius } from '@weft/tokens';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyleHook } from '../theme/appearance-context';
import { Icon } from './icon';

// Both indicators are decorative: the enclosing row has the role and the checked state.

const THUMB_SIZE = 22;
const THUMB_OFFSET = 20;

export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_OFFSET : 0, { duration: durationMs.short }) },
    ],
  }));
  return (
    <View style={[styles.outline, styles.track, isOn && styles.selected]}>
      <Animated.View style={[styles.thumb, isOn && styles.selectedThumb, thumbStyle]} />
    </View>
  );
}

export function CheckIndicator({ isChecked }: { isChecked: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.outline, styles.check, isChecked && styles.selected]}>
      {isChecked && <Icon name="check" size={16} colour="onPrimary" />}
    </View>
  );
}

const useStyles = createStyleHook((colours) => ({
  outline: { borderWidth: 1, borderColor: colours.textSecondary, borderRadius: radius.round },
  selected: { borderColor: colours.primary, backgroundColor: colours.primary },
  track: {
    width: THUMB_SIZE + THUMB_OFFSET + 8,
    padding: 3,
    backgroundColor: colours.surfaceMuted,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.round,
    backgroundColor: colours.textSecondary,
  },
  selectedThumb: { backgroundColor: colours.onPrimary },
  check: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center' },
}));
