import {
  countGraphemes,
  hasEntryContent,
  isBodyTooLong,
  isRuleViolation,
  MAX_BODY_LENGTH,
  RuleViolationError,
} from '@weft/domain';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import type { DraftState } from '@/application/entries/draft-session';
import { Banner } from '@/shared/components/banner';
import { formatCount, formatNumber } from '@/shared/formatting/number-format';

import type { SessionProps } from './use-draft-session';

function selectNotice({ draft, fileStatus }: DraftState, saveError: Error | null) {
  if (isBodyTooLong(draft)) {
    const excessCount = countGraphemes(draft.body) - MAX_BODY_LENGTH;
    return {
      title: `${formatCount(excessCount, 'character')} too long to save`,
      message: `An entry holds up to ${formatNumber(MAX_BODY_LENGTH)} characters. Shorten it, or move some to a new entry.`,
    };
  }
  if (isRuleViolation(saveError, 'entryEmpty') && !hasEntryContent(draft)) {
    return { title: 'Write something or add a photo before saving.' };
  }
  if (saveError && !(saveError instanceof RuleViolationError)) {
    return {
      title: 'Your entry couldn’t be saved',
      message: 'Your text is still here. Check that your phone has free space, then try again.',
    };
  }
  if (fileStatus === 'failed') {
    return {
      title: 'Your draft couldn’t be saved',
      message: 'Check that your phone has free space before you leave this page.',
    };
  }
  return null;
}

export function EditorNotice({ session, saveError }: SessionProps & { saveError: Error | null }) {
  const notice = useStore(
    session.store,
    useShallow((state) => selectNotice(state, saveError)),
  );
  return notice && <Banner tone="error" icon="warning" {...notice} />;
}
