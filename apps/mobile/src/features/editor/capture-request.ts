import { router } from 'expo-router';

export type Capture = 'dictation' | 'camera';

/** Not a route parameter, because a deep link could then switch on the microphone or camera. */
let requestedCapture: Capture | undefined;

export function openEditorWithCapture(capture: Capture): void {
  requestedCapture = capture;
  router.navigate('/entry/new');
}

/** Returns the capture that the opening editor should start, once. */
export function takeRequestedCapture(): Capture | undefined {
  const capture = requestedCapture;
  requestedCapture = undefined;
  return capture;
}
