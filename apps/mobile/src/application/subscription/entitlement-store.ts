import {
  canUseFeature,
  entitlementSchema,
  getTierAfterFailedCheck,
  type ProFeature,
  type PurchaseResult,
  type StoreEntitlement,
  type Tier,
} from '@weft/domain';
import { withTimeout } from 'es-toolkit';

import { type AppContext, reportRejection } from '../app-context';
import { createPersistedStore } from '../persisted-store';

export const BILLING_REQUEST_TIMEOUT_MS = 15_000;

const store = createPersistedStore('weft.entitlement', entitlementSchema);

export const { useStore: useEntitlement, loadState: loadEntitlement } = store;

export function getTier(): Tier {
  return useEntitlement.getState().tier;
}

export function useFeatureAccess(feature: ProFeature): boolean {
  return useEntitlement(({ tier }) => canUseFeature(tier, feature));
}

function cacheEntitlement(context: AppContext, entitlement: StoreEntitlement): Promise<void> {
  return reportRejection(
    context,
    store.updateState({ ...entitlement, lastVerifiedAt: context.clock.getTime() }),
  );
}

export async function refreshEntitlement(context: AppContext): Promise<void> {
  try {
    await cacheEntitlement(
      context,
      await withTimeout(() => context.billing.getEntitlement(), BILLING_REQUEST_TIMEOUT_MS),
    );
  } catch {
    await store.updateState({
      tier: getTierAfterFailedCheck(useEntitlement.getState(), context.clock.getTime()),
    });
  }
}

/** Checks the entitlement now and on each foregrounding. */
export async function startEntitlementChecks(context: AppContext): Promise<void> {
  context.events.on(
    'foregrounded',
    () => void reportRejection(context, refreshEntitlement(context)),
  );
  await refreshEntitlement(context);
}

export async function purchaseSubscription(context: AppContext): Promise<PurchaseResult['status']> {
  const result = await context.billing.purchase();
  if (result.status === 'purchased') await cacheEntitlement(context, result.entitlement);
  return result.status;
}

export async function restorePurchases(context: AppContext): Promise<Tier> {
  const entitlement = await context.billing.restore();
  await cacheEntitlement(context, entitlement);
  return entitlement.tier;
}
