import type { Billing, PurchaseResult, StoreEntitlement } from '@weft/domain';
import { noop } from 'es-toolkit';
import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';

import {
  findStoreBillingModule,
  type NativePurchase,
  type StoreBillingModule,
} from '../../../modules/store-billing';
import { selectOffer } from './offer-selection';
import { estimateTrialEnd, saveTrialPurchase } from './trial-estimate';

interface StoreProduct {
  store: StoreBillingModule;
  productId: string;
}

const FREE_ENTITLEMENT = { tier: 'free', expiresAt: null } as const;

const UNAVAILABLE_BILLING: Billing = {
  getEntitlement: async () => FREE_ENTITLEMENT,
  getOffer: async () => null,
  purchase: async () => ({ status: 'refused' }),
  restore: async () => FREE_ENTITLEMENT,
  openManagementPage: () => Promise.reject(new Error('Store billing is not configured')),
  subscribe: () => noop,
};

/** Without `productId` or the native module, the tier is free and purchases are unavailable. */
export function createStoreBilling(
  productId = process.env.EXPO_PUBLIC_SUBSCRIPTION_PRODUCT_ID,
): Billing {
  const store = findStoreBillingModule();
  if (!store || !productId) return UNAVAILABLE_BILLING;
  const product = { store, productId };
  const getEntitlement = async () =>
    processPurchases(store, filterPurchases(await store.listPurchases(), productId));
  return {
    getEntitlement,
    getOffer: async () => selectOffer(await store.listOffers(productId))?.offer ?? null,
    purchase: () => purchaseProduct(product),
    async restore() {
      await store.syncPurchases?.();
      return getEntitlement();
    },
    openManagementPage: () => Linking.openURL(getManagementUrl(productId)),
    subscribe(listener) {
      const subscription = store.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
  };
}

function filterPurchases(purchases: NativePurchase[], productId: string): NativePurchase[] {
  return purchases.filter(({ productIds }) => productIds.includes(productId));
}

/** Acknowledges paid `purchases` and returns what they grant. No date revokes access. */
async function processPurchases(
  store: StoreBillingModule,
  purchases: NativePurchase[],
): Promise<StoreEntitlement> {
  const paidPurchases = purchases.filter(({ state }) => state === 'purchased');
  // Play refunds a purchase that is unacknowledged after 3 days. Each later check retries.
  for (const { id, isAcknowledged } of paidPurchases)
    if (!isAcknowledged) store.acknowledgePurchase?.(id).catch(noop);

  const [purchase] = paidPurchases;
  if (!purchase) {
    // A wrong device clock also fails verification, so this counts as a failed check.
    if (purchases.some(({ state }) => state === 'unverified'))
      throw new Error('The subscription transaction failed StoreKit verification');
    return FREE_ENTITLEMENT;
  }
  if (purchase.isTrial !== undefined)
    return { tier: purchase.isTrial ? 'trial' : 'pro', expiresAt: purchase.expiresAt ?? null };
  const expiresAt = await estimateTrialEnd(purchase, Date.now());
  return { tier: expiresAt === null ? 'pro' : 'trial', expiresAt };
}

async function purchaseProduct({ store, productId }: StoreProduct): Promise<PurchaseResult> {
  const selection = selectOffer(await store.listOffers(productId));
  if (!selection) return { status: 'refused' };
  const result = await store.requestPurchase(productId, selection.token);
  if (result.status !== 'completed' && result.status !== 'alreadyOwned') return result;

  const isNewPurchase = result.status === 'completed';
  const purchases = filterPurchases(
    isNewPurchase ? result.purchases : await store.listPurchases(),
    productId,
  );
  const [purchase] = purchases;
  const { trialDayCount } = selection.offer;
  if (isNewPurchase && trialDayCount && purchase && purchase.isTrial === undefined)
    await saveTrialPurchase({ purchaseId: purchase.id, trialDayCount });

  const entitlement = await processPurchases(store, purchases);
  if (entitlement.tier !== 'free') return { status: 'purchased', entitlement };
  return { status: purchase?.state === 'pending' ? 'pending' : 'refused' };
}

function getManagementUrl(productId: string): string {
  if (Platform.OS === 'ios') return 'https://apps.apple.com/account/subscriptions';
  const packageName = Constants.expoConfig?.android?.package;
  return `https://play.google.com/store/account/subscriptions?sku=${productId}&package=${packageName}`;
}
