import { spacing } from '@weft/tokens';
import { View } from 'react-native';

import { createStyleHook } from '../theme/appearance-context';
import { Card } from './card';
import { Text } from './text';

/** Serif totals separated by dividers. */
export function StatisticsCard({
  statistics,
}: {
  statistics: readonly { label: string; value: string }[];
}) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {statistics.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.cell, index > 0 && styles.divider]}
        >
          <Text variant="heading" isCentred>
            {value}
          </Text>
          <Text variant="label" colour="textSecondary" isCentred>
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook((colours) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 0,
    paddingHorizontal: 0,
    paddingVertical: 10,
  },
  cell: { flexGrow: 1, minWidth: 92, paddingHorizontal: spacing.sm },
  divider: { borderLeftWidth: 1, borderLeftColor: colours.border, marginLeft: -1 },
}));
