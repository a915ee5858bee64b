import { idSchema } from '@weft/domain';
import { DEFAULT_THEME, spacing } from '@weft/tokens';
import { clamp } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/shared/components/button';
import { NavigationHeader } from '@/shared/components/headers';
import { Row } from '@/shared/components/layout';
import { MissingContentScreen } from '@/shared/components/missing-content-screen';
import { Screen } from '@/shared/components/screen';
import { AppearanceContext, DEFAULT_APPEARANCE } from '@/shared/theme/appearance-context';

import { ZoomablePhoto } from './zoomable-photo';

const DARK_APPEARANCE = { ...DEFAULT_APPEARANCE, colours: DEFAULT_THEME.dark, isDark: true };
const photoIdsSchema = idSchema.array().catch([]);

export function PhotoViewerScreen() {
  const parameters = useLocalSearchParams();
  const photoIds = photoIdsSchema.parse(String(parameters.ids).split(','));
  const [index, setIndex] = useState(Number(parameters.index));
  const photoId = photoIds[index];
  if (!photoId)
    return (
      <MissingContentScreen title="This photo isn’t here" message="It may have been deleted." />
    );

  const shiftIndex = (offset: number) => setIndex(clamp(index + offset, 0, photoIds.length - 1));
  return (
    <AppearanceContext value={DARK_APPEARANCE}>
      <StatusBar style="light" />
      <Screen
        scrolls={false}
        header={<NavigationHeader isModal title={`${index + 1} of ${photoIds.length}`} />}
      >
        <ZoomablePhoto key={photoId} photoId={photoId} onSwipe={shiftIndex} />
        {photoIds.length > 1 && (
          <Row gap="xl" style={styles.controls}>
            <IconButton
              icon="chevronLeft"
              label="Previous photo"
              variant="secondary"
              disabled={index === 0}
              onPress={() => shiftIndex(-1)}
            />
            <IconButton
              icon="chevronRight"
              label="Next photo"
              variant="secondary"
              disabled={index === photoIds.length - 1}
              onPress={() => shiftIndex(1)}
            />
          </Row>
        )}
      </Screen>
    </AppearanceContext>
  );
}

const styles = StyleSheet.create({ controls: { justifyContent: 'center', padding: spacing.lg } });
