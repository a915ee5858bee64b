import { router } from 'expo-router';

import { usePendingSuggestions } from '@/application/model/suggestion-queries';
import { useFeatureAccess } from '@/application/subscription/entitlement-store';
import { Banner } from '@/shared/components/banner';
import { formatCount } from '@/shared/formatting/number-format';

const MAX_LISTED_NAME_COUNT = 2;

const openSuggestions = () => router.navigate('/suggestions');

function formatNames(names: readonly string[]): string {
  if (names.length <= MAX_LISTED_NAME_COUNT) return names.join(' and ');
  return `${names.slice(0, MAX_LISTED_NAME_COUNT).join(', ')} and ${names.length - MAX_LISTED_NAME_COUNT} more`;
}

/** Announces pending suggestions. With `isAlwaysShown`, it links to the screen when there are none. */
export function SuggestionsBanner({ isAlwaysShown = false }) {
  const suggestions = usePendingSuggestions().data ?? [];
  if (useFeatureAccess('discovery') && suggestions.length > 0) {
    return (
      <Banner
        tone="accent"
        icon="sparkles"
        title={`${formatCount(suggestions.length, 'thread')} found in your entries`}
        message={formatNames(suggestions.map(({ name }) => name))}
        onPress={openSuggestions}
      />
    );
  }
  return (
    isAlwaysShown && (
      <Banner
        icon="sparkles"
        title="Suggestions"
        message="Find the stories that keep coming up"
        onPress={openSuggestions}
      />
    )
  );
}
