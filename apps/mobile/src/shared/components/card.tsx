import { radius, spacing } from '@weft/tokens';
import { View, type ViewProps } from 'react-native';

import { createStyleHook } from '../theme/appearance-context';

export function Card({ style, ...props }: ViewProps) {
  return <View {...props} style={[useStyles().card, style]} />;
}

/** The most prominent card of a screen, with alternating corners and an accent tab. */
export function FeatureCard({
  isFilled,
  children,
  style,
  ...props
}: ViewProps & { isFilled?: boolean }) {
  const styles = useStyles();
  return (
    <Card {...props} style={[styles.feature, isFilled && styles.filled, style]}>
      <View style={styles.accentTab} />
      {children}
    </Card>
  );
}

const useStyles = createStyleHook((colours) => ({
  card: {
    padding: spacing.lg,
    gap: spacing.md,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radius.card,
    backgroundColor: colours.surface,
  },
  feature: {
    padding: 18,
    borderTopLeftRadius: radius.small,
    borderTopRightRadius: radius.sheet,
    borderBottomRightRadius: radius.small,
    borderBottomLeftRadius: radius.sheet,
  },
  filled: { borderColor: colours.primary, backgroundColor: colours.primary },
  accentTab: {
    position: 'absolute',
    top: -1,
    right: spacing.xxl,
    width: 64,
    height: 5,
    borderBottomLeftRadius: radius.small,
    borderBottomRightRadius: radius.small,
    backgroundColor: colours.accent,
  },
}));
