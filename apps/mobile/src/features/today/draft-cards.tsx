import { collapseWhitespace, type Draft, truncateGraphemes } from '@weft/domain';
import { spacing } from '@weft/tokens';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { discardDraft } from '@/application/entries/draft-use-cases';
import { useDrafts } from '@/application/entries/entry-queries';
import { useAction } from '@/application/query-hooks';
import { confirmDraftDiscard, DISCARD_ERROR_MESSAGE } from '@/features/editor';
import { IconButton } from '@/shared/components/button';
import { Card } from '@/shared/components/card';
import { Text } from '@/shared/components/text';
import { Touchable } from '@/shared/components/touchable';
import { formatCount } from '@/shared/formatting/number-format';

const EXCERPT_LENGTH = 120;

export function DraftCards() {
  return useDrafts().data?.map((draft) => <DraftCard key={draft.id} draft={draft} />);
}

function DraftCard({ draft }: { draft: Draft }) {
  const discarding = useAction(discardDraft, DISCARD_ERROR_MESSAGE);
  const title = draft.base ? 'Resume your changes' : 'Resume your draft';
  const excerpt =
    truncateGraphemes(collapseWhitespace(draft.body), EXCERPT_LENGTH) ||
    formatCount(draft.photos.length, 'photo');

  return (
    <Card style={styles.card}>
      <Touchable
        label={`${title}: ${excerpt}`}
        onPress={() => router.navigate(`/entry/${draft.id}/edit`)}
        style={styles.content}
      >
        <Text variant="overline" colour="primary">
          {title}
        </Text>
        <Text variant="entry" numberOfLines={1}>
          {excerpt}
        </Text>
      </Touchable>
      <IconButton
        icon="delete"
        label="Discard draft"
        onPress={async () => (await confirmDraftDiscard(draft)) && discarding.mutate(draft)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    paddingRight: spacing.sm,
  },
  content: { flex: 1, gap: 2, paddingVertical: spacing.md, paddingLeft: spacing.lg },
});
