import { spacing } from '@weft/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LoopIllustration } from '../illustrations/loop-illustration';
import { IconBadge, type IconName } from './icon';
import { Column } from './layout';
import { Text } from './text';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Replaces the illustration. */
  icon?: IconName;
  /** The controls that lead on from here. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, children }: EmptyStateProps) {
  return (
    <Column gap="md" style={styles.container}>
      {icon ? <IconBadge name={icon} size={64} /> : <LoopIllustration />}
      <Text variant="heading" role="heading" isCentred style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text colour="textSecondary" isCentred style={styles.text}>
          {message}
        </Text>
      ) : null}
      {children ? (
        <Column gap="sm" style={[styles.text, styles.actions]}>
          {children}
        </Column>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xxxl,
  },
  text: { width: '100%', maxWidth: 300 },
  actions: { marginTop: spacing.sm },
});
