import { DAY_MS } from '@weft/domain';
import { xor } from 'es-toolkit';

import { writeDraftFile } from '@/application/entries/draft-files';
import { createDraft, discardDraft, loadDraft } from '@/application/entries/draft-use-cases';
import {
  deleteEntry,
  purgeEntries,
  purgeExpiredEntries,
  restoreEntry,
  saveEntry,
} from '@/application/entries/entry-use-cases';
import { deleteUnreferencedPhotos, storePhoto } from '@/application/photos/photo-files';
import { createThread, deleteThread, updateThread } from '@/application/threads/thread-use-cases';
import { listEntryRecords } from '@/infrastructure/database/sync-record-repository';
import { listThreads } from '@/infrastructure/database/thread-repository';

import { buildThreadInput, readEntry } from '../support/test-context';

const MAX_OFFLINE_DAYS = 60;
const THREAD_NAMES = ['Work', 'Garden'];

/** Returns a random entry that is not open in the editor. */
async function pickEntry({ random }, device, isDeleted) {
  const entries = await device.database.read((executor) => listEntryRecords(executor, null, 1000));
  return random.pickItem(
    entries.filter(
      (entry) =>
        !entry.isPurged &&
        (entry.deletedAt !== null) === isDeleted &&
        entry.id !== device.editor?.draft.id,
    ),
  );
}

/** Returns an action that applies `change` to an entry and reports the result to the model. */
function createEntryAction(change, { isDeleted = false } = {}) {
  return async (world, device) => {
    const entry = await pickEntry(world, device, isDeleted);
    if (!entry) return;
    await change(world, device, entry);
    world.model.recordChange(device, entry, await readEntry(device, entry.id));
  };
}

function createEditAction(getChanges) {
  return createEntryAction(async (world, device, entry) => {
    const changes = await getChanges(world, device, entry);
    await saveEntry(device, { ...(await loadDraft(device, entry.id)), ...changes });
    if (changes.photos) await deleteUnreferencedPhotos(device);
  });
}

export async function writeNewEntry({ model, random }, device) {
  const photos = random.isBelow(0.3) ? [await storePhoto(device, 'photo')] : [];
  const draft = { ...createDraft(device), body: model.createBody(), photos };
  await saveEntry(device, draft);
  model.recordChange(device, null, await readEntry(device, draft.id));
}

/** Opens an entry, or saves the open one over whatever has arrived since. */
async function toggleEditor(world, device) {
  if (device.editor) {
    const { draft, entry } = device.editor;
    const body = world.model.createBody();
    device.editor = null;
    await saveEntry(device, { ...draft, body });
    await discardDraft(device, draft);
    const { updatedAt } = await readEntry(device, entry.id);
    return world.model.recordChange(device, entry, { ...entry, body, updatedAt });
  }
  const entry = await pickEntry(world, device, false);
  if (!entry) return;
  device.editor = { entry, draft: await loadDraft(device, entry.id) };
  await writeDraftFile(device.fileStore, device.editor.draft);
}

export async function addThread({ model, random }, device) {
  const name = random.pickItem(THREAD_NAMES);
  const threads = await device.database.read(listThreads);
  if (threads.length >= 3 || threads.some((thread) => thread.name === name)) return;
  model.recordThread(await createThread(device, buildThreadInput(name)));
}

async function renameOrDeleteThread({ model, random }, device) {
  const thread = random.pickItem(await device.database.read(listThreads));
  if (!thread) return;
  if (random.isBelow(0.6)) return updateThread(device, { ...thread, name: model.createBody() });
  await deleteThread(device, thread.id);
  model.recordThreadDeletion(thread.id);
}

async function toggleTag({ random }, device, { threadIds }) {
  const thread = random.pickItem(await device.database.read(listThreads));
  return { threadIds: xor(threadIds, thread ? [thread.id] : []) };
}

function goOffline(world, device) {
  device.offlineUntil = world.time + world.random.getInteger(MAX_OFFLINE_DAYS + 1) * DAY_MS;
}

async function advanceDays(world, device) {
  world.time += world.random.getInteger(MAX_OFFLINE_DAYS) * DAY_MS;
  await purgeExpiredEntries(device);
}

const WEIGHTED_ACTIONS = [
  [1, writeNewEntry],
  [6, createEditAction(({ model }) => ({ body: model.createBody() }))],
  [1, createEditAction(({ random }) => ({ moodScore: 1 + random.getInteger(5) }))],
  [5, createEditAction(toggleTag)],
  [
    3,
    createEditAction(async (_world, device, { photos }) => ({
      photos: [...photos, await storePhoto(device, 'photo')],
    })),
  ],
  [1, createEditAction((_world, _device, { photos }) => ({ photos: photos.slice(1) }))],
  [3, toggleEditor],
  [3, createEntryAction((_world, device, { id }) => deleteEntry(device, id))],
  [2, createEntryAction((_world, device, { id }) => restoreEntry(device, id), { isDeleted: true })],
  [
    2,
    createEntryAction((_world, device, { id }) => purgeEntries(device, [id]), { isDeleted: true }),
  ],
  [2, addThread],
  [1, renameOrDeleteThread],
  [1, goOffline],
  [2, advanceDays],
];

export const USER_ACTIONS = WEIGHTED_ACTIONS.flatMap(([weight, action]) =>
  Array(weight).fill(action),
);
