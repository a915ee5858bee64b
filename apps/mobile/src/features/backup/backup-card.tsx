import { compact } from 'es-toolkit';
import { useStore } from 'zustand';

import { useBackupContents } from '@/application/transfer/backup-queries';
import { shareBackup } from '@/application/transfer/backup-use-cases';
import { getRefusalExplanation, useTransferAction } from '@/application/transfer/transfer-action';
import { Banner } from '@/shared/components/banner';
import { Button } from '@/shared/components/button';
import { FeatureCard } from '@/shared/components/card';
import { Icon } from '@/shared/components/icon';
import { Column, Row } from '@/shared/components/layout';
import { Text } from '@/shared/components/text';
import { formatCount, formatEntryCount } from '@/shared/formatting/number-format';

import { TransferProgressBar } from './transfer-progress-bar';
import { useLastBackupText } from './use-last-backup-text';
import { useStopConfirmation } from './use-stop-confirmation';

function describeContents({ entryCount = 0, threadCount = 0, photoCount = 0 } = {}): string {
  return compact([
    entryCount > 0 && formatEntryCount(entryCount),
    threadCount > 0 && formatCount(threadCount, 'thread'),
    photoCount > 0 && formatCount(photoCount, 'photo'),
  ]).join(' · ');
}

export function BackupCard() {
  const contents = useBackupContents().data;
  const backup = useTransferAction(shareBackup);
  const fraction = useStore(backup.progressStore);
  const isEmpty = contents?.entryCount === 0 && contents.threadCount === 0;
  useStopConfirmation(backup.isPending, 'Stop this backup?');

  return (
    <>
      <FeatureCard>
        <Column gap="xs">
          <Row gap="xs">
            <Icon name="history" size={18} colour="accentText" />
            <Column isFlexible>
              <Text variant="captionStrong" colour="accentText">
                {useLastBackupText()}
              </Text>
            </Column>
          </Row>
          <Text variant="heading" role="heading">
            Your whole journal, in one file
          </Text>
          <Text colour="textSecondary">
            {isEmpty
              ? 'Once you’ve written or imported an entry, you can save a copy of it all here.'
              : 'Keep it wherever you like. It can be read with or without Weft.'}
          </Text>
          {!isEmpty && <Text variant="captionStrong">{describeContents(contents)}</Text>}
        </Column>
        {backup.isPending ? (
          <Row gap="md">
            <Column isFlexible gap="xs">
              <Text variant="captionStrong">Creating your backup…</Text>
              <TransferProgressBar label="Creating your backup" fraction={fraction} />
            </Column>
            <Button label="Cancel" variant="secondary" onPress={backup.cancelAction} />
          </Row>
        ) : (
          <Button label="Create a backup" icon="share" disabled={isEmpty} onPress={backup.mutate} />
        )}
      </FeatureCard>
      {backup.isError && (
        <Banner
          tone="error"
          icon="warning"
          title="The backup couldn’t be created"
          message={
            getRefusalExplanation(backup.error) ??
            'Check that your phone has free space, then try again.'
          }
        />
      )}
      {backup.data && <Banner icon="check" title="Backup created" message={backup.data.fileName} />}
      {backup.data?.missingPhotoCount ? (
        <Banner
          tone="accent"
          icon="image"
          title={`${formatCount(backup.data.missingPhotoCount, 'photo')} left out`}
          message="Not every photo is on this phone yet. Back up again once sync has finished."
        />
      ) : null}
    </>
  );
}
