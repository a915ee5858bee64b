import type { ProFeature } from '@weft/domain';

import { EmptyState } from '@/shared/components/empty-state';

import { UpgradeButton } from './upgrade-button';

/** The content of a Pro screen on the free tier. */
export function LockedFeature({
  feature,
  title,
  message,
}: {
  feature: ProFeature;
  title: string;
  message: string;
}) {
  return (
    <EmptyState title={title} message={message}>
      <UpgradeButton feature={feature} />
    </EmptyState>
  );
}
