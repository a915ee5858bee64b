import { type Draft, type EntryContent, getEntryContent, hasEntryContent } from '@weft/domain';
import { Mutex } from 'async-mutex';
import { difference, isEqual } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';

import { type AppContext, invalidateJournalQueries, reportRejection } from '../app-context';
import { releasePhotos } from '../photos/photo-files';
import { deleteDraftFile, writeDraftFile } from './draft-files';
import { discardDraft, DRAFTS_QUERY_KEY } from './draft-use-cases';
import { saveEntry } from './entry-use-cases';

export const DRAFT_AUTOSAVE_INTERVAL_MS = 5_000;

export interface DraftState {
  draft: Draft;
  /** The result of the last write of the draft file. */
  fileStatus: 'absent' | 'stored' | 'failed';
}

/** The lifetime of one open editor. After `saveDraft` or `closeWithoutSaving`, nothing is written. */
export interface DraftSession {
  store: StoreApi<DraftState>;
  updateDraft(changes: Partial<EntryContent>): void;
  /** Writes the draft file if the draft has changed. Never rejects. */
  flushDraft(): Promise<DraftState['fileStatus']>;
  saveDraft(): Promise<void>;
  closeWithoutSaving(): Promise<void>;
  isClosed(): boolean;
}

export function hasUnsavedChanges(draft: Draft): boolean {
  return draft.base ? !isEqual(getEntryContent(draft), draft.base) : hasEntryContent(draft);
}

export function createDraftSession(context: AppContext, initialDraft: Draft): DraftSession {
  const store = createStore<DraftState>(() => ({
    draft: initialDraft,
    fileStatus: hasUnsavedChanges(initialDraft) ? 'stored' : 'absent',
  }));
  const mutex = new Mutex();
  let flushedDraft = initialDraft;
  let isClosed = false;

  function runWhileOpen(operation: (draft: Draft) => Promise<void>): Promise<void> {
    return mutex.runExclusive(() => (isClosed ? undefined : operation(store.getState().draft)));
  }

  async function writeChanges(draft: Draft): Promise<void> {
    if (draft === flushedDraft) return;
    const isStored = hasUnsavedChanges(draft);
    if (isStored) await writeDraftFile(context.fileStore, draft);
    else await deleteDraftFile(context.fileStore, draft.id);
    const removedPhotos = difference(flushedDraft.photos, draft.photos);
    flushedDraft = draft;
    store.setState({ fileStatus: isStored ? 'stored' : 'absent' });
    void invalidateJournalQueries(context, DRAFTS_QUERY_KEY);
    await releasePhotos(context, removedPhotos);
  }

  function deleteFiles(draft: Draft): Promise<void> {
    return discardDraft(context, { ...draft, photos: [...flushedDraft.photos, ...draft.photos] });
  }

  return {
    store,
    isClosed: () => isClosed,
    updateDraft: (changes) =>
      store.setState(({ draft }) => ({
        draft: { ...draft, ...changes, updatedAt: context.clock.getTime() },
      })),
    async flushDraft() {
      await runWhileOpen(writeChanges).catch(() => store.setState({ fileStatus: 'failed' }));
      return store.getState().fileStatus;
    },
    saveDraft: () =>
      runWhileOpen(async (draft) => {
        await saveEntry(context, draft);
        isClosed = true;
        await reportRejection(context, deleteFiles(draft));
      }),
    closeWithoutSaving: () =>
      runWhileOpen(async (draft) => {
        await deleteFiles(draft);
        isClosed = true;
      }),
  };
}
