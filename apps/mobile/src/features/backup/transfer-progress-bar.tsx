import { useKeepAwake } from 'expo-keep-awake';
import type { ComponentProps } from 'react';

import { ProgressBar } from '@/shared/components/progress-bar';

/** Keeps the screen on while mounted, because locking the device would suspend the transfer. */
export function TransferProgressBar(props: ComponentProps<typeof ProgressBar>) {
  // Deactivation rejects when the browser has not granted the wake lock.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return <ProgressBar {...props} />;
}
