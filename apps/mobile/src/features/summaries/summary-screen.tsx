import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { reportRejection, useAppContext } from '@/application/app-context';
import { type MonthlySummary, useSummary } from '@/application/model/summary-queries';
import { acknowledgeSummary, generateSummary } from '@/application/model/summary-use-cases';
import { useAction } from '@/application/query-hooks';
import { useFeatureAccess } from '@/application/subscription/entitlement-store';
import { Banner } from '@/shared/components/banner';
import { Button, IconButton } from '@/shared/components/button';
import { EmptyState } from '@/shared/components/empty-state';
import { NavigationHeader } from '@/shared/components/headers';
import { RecordLoader } from '@/shared/components/missing-content-screen';
import { Screen } from '@/shared/components/screen';

import { SummaryArticle } from './summary-article';
import { PENDING_MESSAGE, UNAVAILABLE_MESSAGE } from './summary-states';

export function SummaryScreen() {
  const { month } = useLocalSearchParams<{ month: string }>();
  const query = useSummary(month);
  if (!useFeatureAccess('summaries')) return <Redirect href="/summaries" />;
  return (
    <RecordLoader query={query} recordName="summary">
      {(summary) => <SummaryView summary={summary} />}
    </RecordLoader>
  );
}

function SummaryView({ summary }: { summary: MonthlySummary }) {
  const { month, status, content } = summary;
  const context = useAppContext();
  const generation = useAction(generateSummary, null);
  const generationProps = { isBusy: generation.isPending, onPress: () => generation.mutate(month) };
  const isUnread = content !== null && !summary.isRead;
  useEffect(() => {
    if (isUnread) void reportRejection(context, acknowledgeSummary(context, month));
  }, [context, isUnread, month]);

  return (
    <Screen
      header={
        <NavigationHeader
          title="Summary"
          actions={content && <IconButton icon="refresh" label="Regenerate" {...generationProps} />}
        />
      }
    >
      {status === 'pending' && <EmptyState icon="book" title={PENDING_MESSAGE} />}
      {status === 'failed' && (
        <EmptyState icon="warning" title={UNAVAILABLE_MESSAGE}>
          <Button label="Retry" {...generationProps} />
        </EmptyState>
      )}
      {content && (
        <>
          {generation.isError && (
            <Banner
              tone="error"
              icon="warning"
              title={UNAVAILABLE_MESSAGE}
              message="The earlier version is kept."
              action={<Button label="Retry" variant="plain" {...generationProps} />}
            />
          )}
          {summary.contentVersion !== summary.sourceVersion && (
            <Banner
              tone="accent"
              icon="history"
              title="Your entries have changed"
              message="This was written before your latest edits."
              action={<Button label="Update" variant="plain" {...generationProps} />}
            />
          )}
          <SummaryArticle summary={summary} content={content} />
          <Button
            label="All summaries"
            variant="tonal"
            onPress={() => router.dismissTo('/summaries')}
          />
        </>
      )}
    </Screen>
  );
}
