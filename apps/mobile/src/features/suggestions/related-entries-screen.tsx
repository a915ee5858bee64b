import type { Thread } from '@weft/domain';
import { useLocalSearchParams } from 'expo-router';

import { addEntriesToThread, useRelatedEntries } from '@/application/model/related-entries';
import { useAction } from '@/application/query-hooks';
import { useThreadOverview } from '@/application/threads/thread-queries';
import { EmptyState } from '@/shared/components/empty-state';
import { NavigationHeader } from '@/shared/components/headers';
import { RecordLoader } from '@/shared/components/missing-content-screen';
import { LoadingIndicator } from '@/shared/components/query-content';
import { Screen } from '@/shared/components/screen';
import { showToast } from '@/shared/components/toast';
import { formatEntryCount } from '@/shared/formatting/number-format';
import { closeScreen } from '@/shared/navigation';

import { CandidateReview } from './candidate-review';
import { UnavailableState } from './discovery-states';

const TITLE = 'Earlier entries';

export function RelatedEntriesScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader query={useThreadOverview(id)} recordName="thread">
      {(thread) => <RelatedEntries thread={thread} />}
    </RecordLoader>
  );
}

function RelatedEntries({ thread }: { thread: Thread }) {
  const query = useRelatedEntries(thread);
  const tagging = useAction(addEntriesToThread, 'The entries couldn’t be added. Please try again.');

  function tagAndClose(entryIds: string[]) {
    tagging.mutate(
      { threadId: thread.id, entryIds },
      {
        onSuccess(taggedCount) {
          showToast(`${formatEntryCount(taggedCount)} added`);
          closeScreen();
        },
      },
    );
  }

  if (query.data?.length) {
    return (
      <CandidateReview
        title={TITLE}
        thread={thread}
        candidates={query.data}
        submitLabel="Add"
        isSubmitting={tagging.isPending}
        onSubmit={tagAndClose}
      />
    );
  }
  return (
    <Screen header={<NavigationHeader title={TITLE} />}>
      {query.isPending && <LoadingIndicator />}
      {query.isError && <UnavailableState onRetry={query.refetch} />}
      {query.isSuccess && (
        <EmptyState
          title="Nothing to add"
          message="None of your other entries seems to belong to this thread."
        />
      )}
    </Screen>
  );
}
