import { router } from 'expo-router';
import { useEffect, useState } from 'react';

export type Capture = 'dictation' | 'camera';

/** Not a route parameter, because a deep link could then switch on the microphone or camera. */
let requestedCapture: Capture | undefined;

export function openEditorWithCapture(capture: Capture): void {
  requestedCapture = capture;
  router.navigate('/entry/new');
}

function clearRequestedCapture(): void {
  requestedCapture = undefined;
}

/** Returns the capture that was requested when the calling editor mounted. */
export function useRequestedCapture(): Capture | undefined {
  const [capture] = useState(requestedCapture);
  useEffect(() => {
    clearRequestedCapture();
    // A double tap repeats the request after the mount. It must not reach the next editor.
    return clearRequestedCapture;
  }, []);
  return capture;
}
