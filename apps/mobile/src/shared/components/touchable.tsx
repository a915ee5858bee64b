import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** The accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** The base of every control: a role, a required label and pressed feedback. */
export function Touchable({
  label,
  role = 'button',
  disabled,
  style,
  onPress,
  ...props
}: TouchableProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressed && !isMotionReduced && styles.scaled,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75 },
  scaled: { transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.45 },
});
