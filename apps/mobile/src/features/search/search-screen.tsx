import { findSearchMatches, parseSearchTerms } from '@weft/domain';
import { MIN_TOUCH_SIZE, PAGE_PADDING, radius, spacing } from '@weft/tokens';
import { memo, useDeferredValue, useState } from 'react';

import { useEntryList } from '@/application/entries/entry-queries';
import { EntryTimeline } from '@/features/entries';
import { IconButton } from '@/shared/components/button';
import { EmptyState } from '@/shared/components/empty-state';
import { Icon } from '@/shared/components/icon';
import { Row } from '@/shared/components/layout';
import { Screen } from '@/shared/components/screen';
import { TextInput } from '@/shared/components/text-field';
import { HighlightedExcerpt } from '@/shared/journal/highlighted-excerpt';
import { closeScreen } from '@/shared/navigation';
import { createStyleHook } from '@/shared/theme/appearance-context';

import { type SearchFilter, SearchFilters } from './search-filters';

export function SearchScreen() {
  const styles = useStyles();
  const [queryText, setQueryText] = useState('');
  const [filter, setFilter] = useState<SearchFilter>({});
  const deferredQueryText = useDeferredValue(queryText);
  const hasCriteria = deferredQueryText.trim() !== '' || Object.values(filter).some(Boolean);

  return (
    <Screen scrolls={false}>
      <Row gap="xs" style={styles.header}>
        <IconButton icon="chevronLeft" label="Back" onPress={closeScreen} />
        <Row isFlexible style={styles.field}>
          <Icon name="search" size={20} colour="textSecondary" />
          <TextInput
            label="Search your journal"
            placeholder="Search your journal"
            autoFocus
            autoCorrect={false}
            autoCapitalize="none"
            returnKeyType="search"
            value={queryText}
            onChangeText={setQueryText}
            style={styles.input}
          />
          {queryText !== '' && (
            <IconButton icon="close" label="Clear search" onPress={() => setQueryText('')} />
          )}
        </Row>
      </Row>
      <SearchFilters filter={filter} onChange={setFilter} />
      {hasCriteria ? (
        <SearchResults queryText={deferredQueryText} filter={filter} />
      ) : (
        <EmptyState
          icon="search"
          title="Find a moment"
          message="Type a word, a name or a place, or pick a mood or thread above."
        />
      )}
    </Screen>
  );
}

const SearchResults = memo(function SearchResults({
  queryText,
  filter,
}: {
  queryText: string;
  filter: SearchFilter;
}) {
  const searchTerms = parseSearchTerms(queryText);
  return (
    <EntryTimeline
      query={useEntryList({ ...filter, searchTerms })}
      scrollResetKey={JSON.stringify([filter, searchTerms])}
      emptyState={
        <EmptyState
          icon="search"
          title="No entries match"
          message="Try fewer words, or clear a filter."
        />
      }
      renderExcerpt={
        searchTerms.length > 0
          ? ({ excerpt }) => (
              <HighlightedExcerpt text={excerpt} ranges={findSearchMatches(excerpt, searchTerms)} />
            )
          : undefined
      }
    />
  );
});

const useStyles = createStyleHook((colours) => ({
  header: { padding: spacing.sm, paddingRight: PAGE_PADDING },
  field: {
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radius.round,
    backgroundColor: colours.surface,
  },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE },
}));
