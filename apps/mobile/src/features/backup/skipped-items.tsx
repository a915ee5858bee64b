import type { SkippedItem } from '@/application/transfer/import-use-cases';
import { ListRow } from '@/shared/components/list-group';
import { formatNumber } from '@/shared/formatting/number-format';

import { ExpandableGroup } from './expandable-group';

export function SkippedItems({ items }: { items: readonly SkippedItem[] }) {
  return (
    <ExpandableGroup
      title={`Skipped · ${formatNumber(items.length)}`}
      items={items}
      renderItem={({ location, reason }, index) => (
        <ListRow key={index} title={location} subtitle={reason} />
      )}
    />
  );
}
