import { useLocalSearchParams } from 'expo-router';

import { useInitialDraft } from '@/application/entries/entry-queries';
import { RecordLoader } from '@/shared/components/missing-content-screen';

import { EntryEditor } from './entry-editor';

/** Edits a saved entry or resumes a draft. The editor mounts only after its content has loaded. */
export function EditEntryScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader query={useInitialDraft(id)} recordName="entry">
      {(draft) => <EntryEditor key={draft.id} initialDraft={draft} />}
    </RecordLoader>
  );
}
