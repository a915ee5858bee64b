import type { Draft } from '@weft/domain';

import { requestConfirmation } from '@/shared/components/dialog';

export const DISCARD_ERROR_MESSAGE = 'The draft couldn’t be discarded. Please try again.';

export function confirmDraftDiscard({ base }: Draft): Promise<boolean> {
  return requestConfirmation({
    title: base ? 'Discard your changes?' : 'Discard this draft?',
    message: base
      ? 'The entry stays as it was last saved.'
      : 'What you have written here will be gone for good.',
    confirmLabel: 'Discard',
    isDestructive: true,
  });
}
