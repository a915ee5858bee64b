import { debounce } from 'es-toolkit';
import { useEffect, useState } from 'react';

import type { DraftSession } from '@/application/entries/draft-session';

/** Returns the body as it was when the draft last stayed unchanged for `delayMs`. */
export function useDebouncedBody({ store }: DraftSession, delayMs: number): string {
  const [body, setBody] = useState(store.getState().draft.body);
  useEffect(() => {
    const updateBody = debounce(() => setBody(store.getState().draft.body), delayMs);
    const unsubscribe = store.subscribe(updateBody);
    return () => {
      unsubscribe();
      updateBody.cancel();
    };
  }, [store, delayMs]);
  return body;
}
