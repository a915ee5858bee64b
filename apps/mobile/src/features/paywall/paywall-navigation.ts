import type { ProFeature } from '@weft/domain';
import { router } from 'expo-router';

import { closeScreen } from '@/shared/navigation';

let pendingAction: (() => void) | undefined;

/** Opens the Paywall with `feature` first. After a purchase it closes and `onUnlock` is called. */
export function openPaywall(feature?: ProFeature, onUnlock?: () => void): void {
  pendingAction = onUnlock;
  router.navigate({ pathname: '/paywall', params: feature && { feature } });
}

export function clearPendingAction(): void {
  pendingAction = undefined;
}

export function closePaywallAndResume(): void {
  const action = pendingAction;
  clearPendingAction();
  closeScreen();
  action?.();
}
