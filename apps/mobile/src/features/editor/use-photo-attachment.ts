import { MAX_PHOTO_COUNT, PHOTO_SOURCES, type PhotoSource } from '@weft/domain';
import { difference } from 'es-toolkit';
import { Keyboard } from 'react-native';

import type { DraftSession } from '@/application/entries/draft-session';
import { useDeniedPhotoSources } from '@/application/permission-queries';
import { type AttachmentFailure, attachPhotos } from '@/application/photos/photo-attachment';
import { useAction } from '@/application/query-hooks';
import { showToast } from '@/shared/components/toast';

import { useDraftField } from './use-draft-session';

const FAILURE_MESSAGES: Record<AttachmentFailure, string> = {
  limitExceeded: `An entry holds up to ${MAX_PHOTO_COUNT} photos, so the rest were left out.`,
  unreadableImage: 'A photo couldn’t be read. It may be damaged.',
  writeFailed: 'A photo couldn’t be added. Check that your phone has free space.',
};

export function usePhotoAttachment(session: DraftSession) {
  const deniedSources = useDeniedPhotoSources();
  const hasCapacity = useDraftField(session, 'photos').length < MAX_PHOTO_COUNT;
  const { mutate, isPending } = useAction(async (context, source: PhotoSource) => {
    // The keyboard would return with the editor and hide the added photos.
    Keyboard.dismiss();
    const failure = await attachPhotos(context, session, source);
    if (failure) showToast(FAILURE_MESSAGES[failure]);
  }, FAILURE_MESSAGES.writeFailed);
  return {
    sources: difference(PHOTO_SOURCES, deniedSources),
    hasCapacity,
    isAttaching: isPending,
    addPhotos: mutate,
  };
}

export type PhotoAttachment = ReturnType<typeof usePhotoAttachment>;
