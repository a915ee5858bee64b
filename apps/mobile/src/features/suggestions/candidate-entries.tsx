import { buildExcerpt } from '@weft/domain';
import { spacing } from '@weft/tokens';
import { StyleSheet, View } from 'react-native';

import { useEntry } from '@/application/entries/entry-queries';
import type { CandidateEntry } from '@/application/model/suggestion-queries';
import { Column } from '@/shared/components/layout';
import { CheckIndicator } from '@/shared/components/selection-indicators';
import { Text } from '@/shared/components/text';
import { Touchable } from '@/shared/components/touchable';
import { formatDate } from '@/shared/formatting/date-format';
import { EntryCitation } from '@/shared/journal/entry-citation';
import { HighlightedExcerpt } from '@/shared/journal/highlighted-excerpt';
import { useAppearance } from '@/shared/theme/appearance-context';

/** Each visible row loads its own body, so a long list of candidates holds none. */
function useCandidateExcerpt({ id, entryDate, evidence }: CandidateEntry) {
  const body = useEntry(id).data?.body ?? '';
  return {
    label: buildExcerpt(body, evidence)
      .map(({ text }) => text)
      .join(''),
    caption: formatDate(entryDate, 'dayMonthYear'),
    children: body ? <HighlightedExcerpt text={body} ranges={evidence} /> : <ExcerptSkeleton />,
  };
}

function ExcerptSkeleton() {
  const backgroundColor = useAppearance().colours.surfaceMuted;
  return (
    <View role="progressbar" aria-label="Loading" style={[styles.skeleton, { backgroundColor }]} />
  );
}

export function CandidateCitation({ candidate }: { candidate: CandidateEntry }) {
  return (
    <EntryCitation
      {...useCandidateExcerpt(candidate)}
      entryId={candidate.id}
      ruleColour={useAppearance().colours.border}
    />
  );
}

interface CandidateCheckboxProps {
  candidate: CandidateEntry;
  isSelected: boolean;
  onPress(): void;
}

export function CandidateCheckbox({ candidate, isSelected, onPress }: CandidateCheckboxProps) {
  const { label, caption, children } = useCandidateExcerpt(candidate);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      label={`${label}, ${caption}`}
      onPress={onPress}
      style={styles.row}
    >
      <CheckIndicator isChecked={isSelected} />
      <Column isFlexible>
        {children}
        <Text variant="caption" colour="textSecondary">
          {caption}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  skeleton: { height: 38, marginVertical: spacing.xs, borderRadius: spacing.sm },
  row: { minHeight: 84, flexDirection: 'row', gap: spacing.md, paddingVertical: 10 },
});
