import { useAction } from '@/application/query-hooks';
import { useSyncStatus } from '@/application/sync/sync-status-store';
import { connectSync } from '@/application/sync/sync-use-cases';
import { Banner } from '@/shared/components/banner';
import { Button } from '@/shared/components/button';
import { requestConfirmation } from '@/shared/components/dialog';
import { PageTitle } from '@/shared/components/headers';
import { ListGroup, ListRow } from '@/shared/components/list-group';

import { SyncIllustration } from './sync-illustration';
import { SyncOffBanner } from './sync-off-banner';
import { FAILURE_TEXTS } from './sync-status-text';

function confirmAccountChange(): Promise<boolean> {
  return requestConfirmation({
    title: 'Sync with a different Dropbox?',
    message:
      'This isn’t the account you used before. Your journal will be uploaded to it and combined with any Weft journal that’s already there.',
    confirmLabel: 'Use this account',
  });
}

export function ConnectButton() {
  const connection = useAction(
    connectSync,
    'Weft couldn’t connect to Dropbox. Check your connection and try again.',
  );
  return (
    <Button
      label="Connect Dropbox"
      size="large"
      isBusy={connection.isPending}
      onPress={() => connection.mutate(confirmAccountChange)}
    />
  );
}

export function SyncIntroduction() {
  const wasSignedOut = useSyncStatus(({ failure }) => failure === 'unauthorized');
  return (
    <>
      {wasSignedOut ? <Banner tone="error" {...FAILURE_TEXTS.unauthorized} /> : <SyncOffBanner />}
      <SyncIllustration />
      <PageTitle overline="Your own storage" title="One journal, on all your devices" />
      <ListGroup>
        <ListRow
          icon="shield"
          title="Straight to your Dropbox"
          subtitle="Weft has no servers, and can only see its own folder"
        />
        <ListRow
          icon="phone"
          title="Safe if you lose your phone"
          subtitle="Entries, threads and photos all come back"
        />
        <ListRow
          icon="refresh"
          title="Write anywhere"
          subtitle="Offline changes catch up by themselves"
        />
      </ListGroup>
    </>
  );
}
