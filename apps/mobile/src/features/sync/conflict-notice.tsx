import { router } from 'expo-router';

import { Banner } from '@/shared/components/banner';

export function ConflictNotice({ entryId }: { entryId: string }) {
  return (
    <Banner
      tone="accent"
      icon="copy"
      title="This is a conflict copy"
      message="Sync or a restore found two versions. Compare and choose what to keep."
      onPress={() => router.navigate(`/entry/${entryId}/conflict`)}
    />
  );
}
