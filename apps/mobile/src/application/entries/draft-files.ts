import { type Draft, draftSchema, type FileStore } from '@weft/domain';
import { attempt, compact } from 'es-toolkit';

export const DRAFT_DIRECTORY = 'drafts';

const getDraftPath = (entryId: string) => `${DRAFT_DIRECTORY}/${entryId}.json`;

/** Returns null for a missing or invalid file. An invalid file is left unchanged. */
export async function readDraftAtPath(fileStore: FileStore, path: string): Promise<Draft | null> {
  const bytes = await fileStore.readBytes(path);
  if (!bytes) return null;
  const [, draft] = attempt(() => draftSchema.parse(JSON.parse(new TextDecoder().decode(bytes))));
  return draft;
}

export function readDraftFile(fileStore: FileStore, entryId: string): Promise<Draft | null> {
  return readDraftAtPath(fileStore, getDraftPath(entryId));
}

/** Returns all drafts, most recently changed first. */
export async function readDraftFiles(fileStore: FileStore): Promise<Draft[]> {
  const fileNames = (await fileStore.listFileNames(DRAFT_DIRECTORY)).filter((name) =>
    name.endsWith('.json'),
  );
  const drafts = await Promise.all(
    fileNames.map((name) => readDraftAtPath(fileStore, `${DRAFT_DIRECTORY}/${name}`)),
  );
  return compact(drafts).sort((first, second) => second.updatedAt - first.updatedAt);
}

export function writeDraftFile(
  fileStore: FileStore,
  draft: Draft,
  path = getDraftPath(draft.id),
): Promise<void> {
  return fileStore.writeBytes(path, new TextEncoder().encode(JSON.stringify(draft)));
}

export function deleteDraftFile(fileStore: FileStore, entryId: string): Promise<void> {
  return fileStore.deletePath(getDraftPath(entryId));
}
