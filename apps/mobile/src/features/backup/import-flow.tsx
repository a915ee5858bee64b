import { isRuleViolation } from '@weft/domain';
import { sumBy } from 'es-toolkit';
import { useState } from 'react';

import {
  type ImportChoices,
  importJournal,
  type ImportPreview,
} from '@/application/transfer/import-use-cases';
import { useTransferAction } from '@/application/transfer/transfer-action';
import { Banner } from '@/shared/components/banner';
import { Button } from '@/shared/components/button';
import { requestConfirmation } from '@/shared/components/dialog';
import { NavigationHeader } from '@/shared/components/headers';
import { ListGroup, SwitchRow } from '@/shared/components/list-group';
import { Screen } from '@/shared/components/screen';
import { formatCount, formatEntryCount } from '@/shared/formatting/number-format';
import { closeScreen } from '@/shared/navigation';

import { FileHeading, type FlowProps } from './file-heading';
import { ImportResultScreen, ImportStatistics } from './import-result-screen';
import { MoodScoring } from './mood-scoring';
import { SkippedItems } from './skipped-items';
import { TagPicker } from './tag-picker';
import { FailureScreen, ProgressScreen } from './transfer-states';
import { useStopConfirmation } from './use-stop-confirmation';
import { useTagSelection } from './use-tag-selection';

const HEADER_TITLE = 'Import';
const SOURCE_NAMES = { dayOne: 'Day One', daylio: 'Daylio' };
const THREAD_LIMIT_ADVICE = 'There isn’t room for that many threads. Choose fewer tags.';

async function confirmUnscoredMoods(moods: ImportPreview['unknownMoods']): Promise<boolean> {
  if (moods.length === 0) return true;
  const entryCount = sumBy(moods, (mood) => mood.entryCount);
  return requestConfirmation({
    title: `Leave ${formatCount(moods.length, 'mood')} unmatched?`,
    message: `${formatEntryCount(entryCount)} will be imported without a mood.`,
    confirmLabel: 'Import anyway',
    cancelLabel: 'Go back',
  });
}

export function ImportFlow({ preview, fileName, onFinish }: FlowProps<ImportPreview>) {
  const { journalExport, newEntryCount, photoCount, skippedItems, tagGroups, unknownMoods } =
    preview;
  const [moodScores, setMoodScores] = useState<ImportChoices['moodScores']>(new Map());
  const [keepsLabels, setKeepsLabels] = useState(true);
  const tagSelection = useTagSelection(tagGroups);
  const action = useTransferAction(importJournal);
  useStopConfirmation(action.isPending, 'Stop importing?');

  const threadTagGroups = tagSelection.selectedGroups;
  const threadCount = threadTagGroups.length;
  const presentEntryCount = journalExport.entries.length - newEntryCount;
  const hasChanges = newEntryCount + photoCount > 0;
  const header = <NavigationHeader title={HEADER_TITLE} subtitle={fileName} />;

  async function startImport() {
    const unscoredMoods = unknownMoods.filter(({ label }) => !moodScores.has(label));
    if (!(await confirmUnscoredMoods(unscoredMoods))) return;
    action.mutate(
      { journalExport, choices: { moodScores, threadTagGroups, keepsLabels } },
      { onSuccess: (result) => result && onFinish() },
    );
  }

  if (action.isPending) {
    return (
      <ProgressScreen
        headerTitle={HEADER_TITLE}
        title="Importing your entries"
        progressStore={action.progressStore}
        onCancel={action.cancelAction}
      />
    );
  }
  if (action.isError) {
    const isOverLimit = isRuleViolation(action.error, 'threadLimitReached');
    return (
      <FailureScreen
        headerTitle={HEADER_TITLE}
        error={action.error}
        advice={isOverLimit ? THREAD_LIMIT_ADVICE : undefined}
        onRetry={action.reset}
      />
    );
  }
  if (action.data) {
    return (
      <ImportResultScreen
        header={header}
        counts={{ ...action.data, threadCount }}
        skippedItems={[...action.data.unreadablePhotos, ...skippedItems]}
      />
    );
  }

  const subject =
    newEntryCount > 0 ? formatEntryCount(newEntryCount) : formatCount(photoCount, 'photo');
  return (
    <Screen
      header={header}
      footer={
        <Button
          label={hasChanges ? `Import ${subject}` : 'Done'}
          size="large"
          onPress={hasChanges ? startImport : closeScreen}
        />
      }
    >
      <FileHeading
        overline={`From ${SOURCE_NAMES[journalExport.format]}`}
        title={hasChanges ? 'Ready to import' : 'Nothing to import'}
        dateRange={preview.dateRange}
      />
      {hasChanges && (
        <ImportStatistics
          entryCount={newEntryCount}
          photoCount={photoCount}
          threadCount={threadCount}
        />
      )}
      {presentEntryCount > 0 && (
        <Banner
          icon="check"
          title={`${formatEntryCount(presentEntryCount)} already in your journal`}
          message="Nothing is added twice."
        />
      )}
      {preview.undeletedEntryCount > 0 && (
        <Banner
          tone="accent"
          icon="restore"
          title={`${formatCount(preview.undeletedEntryCount, 'deleted entry', 'deleted entries')} will come back`}
          message="Importing brings back everything in this file, even what you’ve deleted in Weft."
        />
      )}
      {preview.hasUnsupportedMetadata && (
        <Banner
          tone="accent"
          icon="info"
          title="Locations, weather and stars are left out"
          message="Weft doesn’t store them, so hold on to your export if you want them."
        />
      )}
      <MoodScoring unknownMoods={unknownMoods} scores={moodScores} onChange={setMoodScores} />
      <TagPicker {...tagSelection} />
      {unknownMoods.length + tagGroups.length > 0 && (
        <ListGroup>
          <SwitchRow
            title="Keep other labels as text"
            subtitle={`Adds the remaining tags${unknownMoods.length > 0 ? ' and your own mood names' : ''} to the end of each entry`}
            isOn={keepsLabels}
            onChange={setKeepsLabels}
          />
        </ListGroup>
      )}
      <SkippedItems items={skippedItems} />
    </Screen>
  );
}
