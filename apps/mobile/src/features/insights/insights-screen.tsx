import { SummariesLink } from '@/features/summaries';
import { PageTitle } from '@/shared/components/headers';
import { Screen } from '@/shared/components/screen';

export function InsightsScreen() {
  return (
    <Screen isTab>
      <PageTitle overline="Your patterns" title="Insights" />
      <SummariesLink />
    </Screen>
  );
}
