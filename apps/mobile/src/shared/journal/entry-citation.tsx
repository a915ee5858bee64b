import { spacing } from '@weft/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../components/text';
import { Touchable } from '../components/touchable';

interface EntryCitationProps {
  entryId: string;
  /** The cited text, for screen readers. */
  label: string;
  caption: string;
  ruleColour: string;
  children: ReactNode;
}

/** A passage beside a vertical rule that opens its entry. */
export function EntryCitation({
  entryId,
  label,
  caption,
  ruleColour,
  children,
}: EntryCitationProps) {
  return (
    <Touchable
      role="link"
      label={`${label}, ${caption}`}
      onPress={() => router.navigate(`/entry/${entryId}`)}
      style={[styles.citation, { borderLeftColor: ruleColour }]}
    >
      {children}
      <Text variant="caption" colour="textSecondary">
        {caption}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  citation: { minHeight: 44, gap: 2, paddingLeft: spacing.md, borderLeftWidth: 2 },
});
