import { durationMs, MIN_TOUCH_SIZE, PAGE_PADDING, radius, spacing } from '@weft/tokens';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { createStyleHook } from '../theme/appearance-context';
import { Text } from './text';
import { Touchable } from './touchable';

const TOAST_DURATION_MS = 5_000;
/** Clears the tab bar and the editor toolbar. */
const BOTTOM_OFFSET = 92;

interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

const useToast = create<Toast | null>(() => null);

const hideToast = () => useToast.setState(null, true);

export function showToast(message: string, action?: Toast['action']): void {
  AccessibilityInfo.announceForAccessibility(message);
  useToast.setState({ message, action }, true);
}

export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const toast = useToast();
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  const bottom = Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET;
  return (
    <Animated.View
      key={message}
      role="status"
      entering={FadeInDown.duration(durationMs.long)}
      style={[styles.toast, { bottom, pointerEvents: action ? 'auto' : 'none' }]}
    >
      <Text colour="background" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          label={action.label}
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Text variant="bodyStrong" colour="primaryContainer">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createStyleHook((colours) => ({
  toast: {
    position: 'absolute',
    left: PAGE_PADDING,
    right: PAGE_PADDING,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colours.text,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
