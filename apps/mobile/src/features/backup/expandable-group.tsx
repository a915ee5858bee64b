import { type ReactNode, useState } from 'react';

import { Icon } from '@/shared/components/icon';
import { ListGroup, ListRow } from '@/shared/components/list-group';
import { formatNumber } from '@/shared/formatting/number-format';

const INITIAL_ITEM_COUNT = 5;
const PAGE_SIZE = 50;

interface ExpandableGroupProps<Item> {
  title: string;
  items: readonly Item[];
  /** Returns a row with a key. */
  renderItem(item: Item, index: number): ReactNode;
}

/** A ListGroup that renders a long list one page at a time. */
export function ExpandableGroup<Item>({ title, items, renderItem }: ExpandableGroupProps<Item>) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ITEM_COUNT);
  const hiddenCount = items.length - visibleCount;
  if (items.length === 0) return null;
  return (
    <ListGroup title={title}>
      {items.slice(0, visibleCount).map(renderItem)}
      {hiddenCount > 0 && (
        <ListRow
          title={`Show ${formatNumber(Math.min(hiddenCount, PAGE_SIZE))} more`}
          trailing={<Icon name="chevronDown" size={20} colour="textSecondary" />}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </ListGroup>
  );
}
