import { createTestContext } from '@test/support/test-context';
import { getPhotoPath } from '@weft/domain';

import { readDraftFiles } from '../entries/draft-files';
import { createDraftSession } from '../entries/draft-session';
import { createDraft } from '../entries/draft-use-cases';
import { attachPhotos, recoverPickedPhotos } from './photo-attachment';

async function openEditor(photoPicker, changes) {
  const context = await createTestContext({ photoPicker });
  const session = createDraftSession(context, createDraft(context));
  session.updateDraft(changes);
  return { context, session };
}

it.each(['', 'Typed first'])(
  'recovers the photo of a picker that outlived the process, with body %j',
  async (body) => {
    const { context, session } = await openEditor(
      { takePendingPhotos: async () => ['pending-uri'] },
      { body, moodScore: 4 },
    );
    await new Promise((resolve) => {
      context.photoPicker.pickPhotos = () => new Promise(() => resolve());
      attachPhotos(context, session, 'camera');
    });

    await recoverPickedPhotos(context);
    await recoverPickedPhotos(context);
    const drafts = await readDraftFiles(context.fileStore);
    expect(drafts).toMatchObject([{ body, moodScore: 4, photos: [{ width: 4 }] }]);
    expect(await context.fileStore.hasFile(getPhotoPath(drafts[0].photos[0].id))).toBe(true);
  },
);

it('reports a failed photo write, keeps the text and deletes the picker’s original', async () => {
  const { context, session } = await openEditor(
    { pickPhotos: async () => ['cache/original.jpg'] },
    { body: 'Typed first' },
  );
  const { writeBytes } = context.fileStore;
  await writeBytes('cache/original.jpg', new Uint8Array(1));
  context.fileStore.writeBytes = (path, bytes) =>
    path.endsWith('.jpg') ? Promise.reject(new Error('ENOSPC')) : writeBytes(path, bytes);

  expect(await attachPhotos(context, session, 'library')).toBe('writeFailed');
  expect(await readDraftFiles(context.fileStore)).toMatchObject([
    { body: 'Typed first', photos: [] },
  ]);
  expect(await context.fileStore.hasFile('cache/original.jpg')).toBe(false);
});

it('deletes the picker’s original that a terminated process left in the cache', async () => {
  const { context, session } = await openEditor({ takePendingPhotos: async () => [] }, {});
  await new Promise((resolve) => {
    context.photoPicker.pickPhotos = () => new Promise(() => resolve());
    attachPhotos(context, session, 'library');
  });
  await context.fileStore.writeBytes('cache/original.jpg', new Uint8Array(1));

  await recoverPickedPhotos(context);
  expect(await context.fileStore.hasFile('cache/original.jpg')).toBe(false);
});
