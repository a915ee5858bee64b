import { collapseWhitespace, getYear, resolveMood } from '@weft/domain';
import { radius, spacing } from '@weft/tokens';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useAppContext } from '@/application/app-context';
import { useAnniversaryEntry } from '@/application/entries/entry-queries';
import { updatePreferences, usePreferences } from '@/application/preferences-store';
import { useToday } from '@/application/today-store';
import { ActionMenu } from '@/shared/components/action-menu';
import { Card } from '@/shared/components/card';
import { Column, Row } from '@/shared/components/layout';
import { Text } from '@/shared/components/text';
import { Touchable } from '@/shared/components/touchable';
import { formatDate } from '@/shared/formatting/date-format';
import { formatCount } from '@/shared/formatting/number-format';
import { PhotoImage } from '@/shared/journal/photo-image';
import { MoodIcon } from '@/shared/moods/mood-icon';
import { useAppearance } from '@/shared/theme/appearance-context';

export function MemoryCard() {
  const context = useAppContext();
  const { moodPack } = useAppearance();
  const today = useToday();
  const isShown = usePreferences(
    ({ memoriesEnabled, memoryDismissedDate }) => memoriesEnabled && memoryDismissedDate !== today,
  );
  const entry = useAnniversaryEntry(today).data;
  if (!isShown || !entry) return null;

  const mood = resolveMood(moodPack, entry);
  const title = `On this day · ${formatCount(getYear(today) - getYear(entry.entryDate), 'year')} ago`;
  const text = collapseWhitespace(entry.excerpt) || formatDate(entry.entryDate, 'full');
  const [photoId] = entry.photoIds;

  return (
    <Card style={styles.card}>
      <Touchable
        label={`${title}: ${text}`}
        onPress={() => router.navigate(`/entry/${entry.id}`)}
        style={styles.content}
      >
        <Text variant="overline" colour="primary">
          {title}
        </Text>
        <Row gap="md">
          {photoId ? (
            <PhotoImage photoId={photoId} style={styles.photo} />
          ) : (
            mood && <MoodIcon mood={mood} size={32} />
          )}
          <Column isFlexible>
            <Text variant="entry" numberOfLines={2}>
              {text}
            </Text>
          </Column>
        </Row>
      </Touchable>
      <ActionMenu
        title="Memory options"
        actions={[
          {
            icon: 'check',
            title: 'Dismiss for today',
            onPress: () => updatePreferences(context, { memoryDismissedDate: today }),
          },
          {
            icon: 'close',
            title: 'Stop showing memories',
            subtitle: 'You can turn them back on in Settings',
            onPress: () => updatePreferences(context, { memoriesEnabled: false }),
          },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: 0, padding: 0 },
  content: { flex: 1, gap: spacing.sm, paddingVertical: 14, paddingLeft: spacing.lg },
  photo: { width: 46, height: 46, borderRadius: radius.button },
});
