import { spacing } from '@weft/tokens';
import { StyleSheet } from 'react-native';

import { useAppContext } from '@/application/app-context';
import { updatePreferences, usePreferences } from '@/application/preferences-store';
import { Column } from '@/shared/components/layout';
import { ListGroup } from '@/shared/components/list-group';
import { SegmentedControl } from '@/shared/components/segmented-control';

const COLOUR_MODE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AppearanceSettings() {
  const context = useAppContext();
  const preferences = usePreferences();
  return (
    <ListGroup title="Appearance">
      <Column gap="md" style={styles.controls}>
        <SegmentedControl
          label="Colour mode"
          options={COLOUR_MODE_OPTIONS}
          value={preferences.colourMode}
          onChange={(colourMode) => updatePreferences(context, { colourMode })}
        />
      </Column>
    </ListGroup>
  );
}

const styles = StyleSheet.create({ controls: { paddingVertical: spacing.md } });
