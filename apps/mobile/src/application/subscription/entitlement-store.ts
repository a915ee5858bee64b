import {
  canUseFeature,
  entitlementSchema,
  getTierAfterFailedCheck,
  type ProFeature,
  type PurchaseResult,
  type StoreEntitlement,
  type Tier,
} from '@weft/domain';
import { attemptAsync, withTimeout } from 'es-toolkit';

import { type AppContext, reportRejection } from '../app-context';
import { runWithoutLocking } from '../app-lock';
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

/** Store responses can arrive out of order, so each request takes a sequence number. */
let latestSequenceNumber = 0;
let cachedSequenceNumber = 0;

/** Ignores `entitlement` when the response to a later request has been cached. */
async function cacheEntitlement(
  context: AppContext,
  entitlement: StoreEntitlement,
  sequenceNumber: number,
): Promise<void> {
  if (sequenceNumber < cachedSequenceNumber) return;
  cachedSequenceNumber = sequenceNumber;
  await reportRejection(
    context,
    store.updateState({ ...entitlement, lastVerifiedAt: context.clock.getTime() }),
  );
}

/** Never rejects: a failed or timed-out check falls back to the cached tier. */
export async function refreshEntitlement(context: AppContext): Promise<void> {
  const sequenceNumber = ++latestSequenceNumber;
  const [, entitlement] = await attemptAsync(() =>
    withTimeout(() => context.billing.getEntitlement(), BILLING_REQUEST_TIMEOUT_MS),
  );
  if (entitlement) return cacheEntitlement(context, entitlement, sequenceNumber);
  const tier = getTierAfterFailedCheck(useEntitlement.getState(), context.clock.getTime());
  await reportRejection(context, store.updateState({ tier }));
}

/** Checks the entitlement now, on each foregrounding and when the store reports a change. */
export async function startEntitlementChecks(context: AppContext): Promise<void> {
  const startCheck = () => void refreshEntitlement(context);
  context.events.on('foregrounded', startCheck);
  context.billing.subscribe(startCheck);
  await refreshEntitlement(context);
}

// Neither call below has a timeout, because the store waits for the user. Access that they grant
// is numbered on arrival, so it supersedes the checks that began while the store's sheet was open.

async function requestPurchase(context: AppContext): Promise<PurchaseResult['status']> {
  const result = await runWithoutLocking(() => context.billing.purchase());
  if (result.status === 'purchased')
    await cacheEntitlement(context, result.entitlement, ++latestSequenceNumber);
  return result.status;
}

let activePurchase: Promise<PurchaseResult['status']> | undefined;

/** A call during a purchase returns that purchase, so a double tap opens one store sheet. */
export function purchaseSubscription(context: AppContext): Promise<PurchaseResult['status']> {
  activePurchase ??= requestPurchase(context).finally(() => (activePurchase = undefined));
  return activePurchase;
}

export async function restorePurchases(context: AppContext): Promise<Tier> {
  const sequenceNumber = ++latestSequenceNumber;
  const entitlement = await context.billing.restore();
  const isGranted = entitlement.tier !== 'free';
  await cacheEntitlement(context, entitlement, isGranted ? ++latestSequenceNumber : sequenceNumber);
  return getTier();
}

export function openSubscriptionManagement({ billing }: AppContext): Promise<void> {
  return billing.openManagementPage();
}
