import { canCreateThread, getThreadNameKey } from '@weft/domain';
import { useState } from 'react';

import { useEntitlement } from '@/application/subscription/entitlement-store';
import { useThreads } from '@/application/threads/thread-queries';
import type { ImportPreview } from '@/application/transfer/import-use-cases';

export type TagSelection = ReturnType<typeof useTagSelection>;

/** A tag with the name of an existing thread starts selected, and does not count toward the limit. */
export function useTagSelection(tagGroups: ImportPreview['tagGroups']) {
  const tier = useEntitlement((entitlement) => entitlement.tier);
  const threadNameKeys = new Set(useThreads().map(({ name }) => getThreadNameKey(name)));
  const [overrides, setOverrides] = useState<ReadonlyMap<string, boolean>>(new Map());

  const options = tagGroups.map((group) => {
    const hasThread = threadNameKeys.has(group.nameKey);
    return { ...group, hasThread, isSelected: overrides.get(group.nameKey) ?? hasThread };
  });
  const selectedGroups = options.filter(({ isSelected }) => isSelected);
  const newThreadCount = selectedGroups.filter(({ hasThread }) => !hasThread).length;
  return {
    options,
    selectedGroups,
    isLimitReached: !canCreateThread(tier, threadNameKeys.size + newThreadCount),
    setSelected: (nameKey: string, isSelected: boolean) =>
      setOverrides((previous) => new Map(previous).set(nameKey, isSelected)),
  };
}
