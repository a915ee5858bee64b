import AsyncStorage from '@react-native-async-storage/async-storage';
import { DAY_MS } from '@weft/domain';
import { Linking, Platform } from 'react-native';

import { findStoreBillingModule } from '../../../modules/store-billing';
import { createStoreBilling } from './store-billing';

jest.mock('../../../modules/store-billing');
jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.weft.journal' } } }));

const PRODUCT_ID = 'weft.pro';
const NOW = Date.UTC(2027, 0, 21);
const FREE = { tier: 'free', expiresAt: null };
const IS_IOS = Platform.OS === 'ios';

const YEARLY_PHASE = { formattedPrice: '24,99 €', isFree: false, period: 'P1Y', cycleCount: 0 };
const TRIAL_PHASE = { formattedPrice: '0 €', isFree: true, period: 'P1W', cycleCount: 1 };
const BASE_OFFER = { token: 'base', isEligible: true, phases: [YEARLY_PHASE] };
const TRIAL_OFFER = { token: 'trial', isEligible: true, phases: [TRIAL_PHASE, YEARLY_PHASE] };

const buildPurchase = (overrides = {}) => ({
  id: 'purchase-1',
  productIds: [PRODUCT_ID],
  state: 'purchased',
  isAcknowledged: IS_IOS,
  purchasedAt: NOW,
  ...(IS_IOS && { isTrial: true, expiresAt: NOW + 7 * DAY_MS }),
  ...overrides,
});

let store;
let billing;

beforeEach(async () => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  await AsyncStorage.clear();
  store = {
    listOffers: jest.fn().mockResolvedValue([BASE_OFFER, TRIAL_OFFER]),
    listPurchases: jest.fn().mockResolvedValue([]),
    requestPurchase: jest
      .fn()
      .mockResolvedValue({ status: 'completed', purchases: [buildPurchase()] }),
    addListener: jest.fn(),
    [IS_IOS ? 'syncPurchases' : 'acknowledgePurchase']: jest.fn().mockResolvedValue(),
  };
  findStoreBillingModule.mockReturnValue(store);
  billing = createStoreBilling(PRODUCT_ID);
});

it.each([
  ['productId', '', true],
  ['the native module', PRODUCT_ID, false],
])('is free and has no offer without %s', async (_name, productId, hasModule) => {
  findStoreBillingModule.mockReturnValue(hasModule ? store : null);
  billing = createStoreBilling(productId);
  expect(await billing.getEntitlement()).toEqual(FREE);
  expect(await billing.getOffer()).toBeNull();
  expect(await billing.purchase()).toEqual({ status: 'refused' });
});

describe('getOffer', () => {
  const withFirstPhase = (changes) => ({
    ...TRIAL_OFFER,
    phases: [{ ...TRIAL_PHASE, ...changes }, YEARLY_PHASE],
  });

  it.each([
    ['an eligible trial', TRIAL_OFFER, 7, 'trial'],
    ['a trial with a compound period', withFirstPhase({ period: 'P1W3D' }), 10, 'trial'],
    ['an ineligible trial', { ...TRIAL_OFFER, isEligible: false }, null, 'base'],
    ['a paid introductory phase', withFirstPhase({ isFree: false }), null, 'base'],
  ])(
    'describes the offer that it purchases, given %s',
    async (_name, offer, trialDayCount, token) => {
      store.listOffers.mockResolvedValue([offer, BASE_OFFER]);
      expect(await billing.getOffer()).toEqual({
        localizedPrice: '24,99 €',
        period: 'year',
        trialDayCount,
      });
      await billing.purchase();
      expect(store.requestPurchase).toHaveBeenCalledWith(PRODUCT_ID, token);
    },
  );

  it('returns null when the store does not list the product', async () => {
    store.listOffers.mockResolvedValue([]);
    expect(await billing.getOffer()).toBeNull();
  });
});

describe('getEntitlement', () => {
  it.each([{ state: 'pending' }, { state: 'suspended' }, { productIds: ['other'] }])(
    'is free for a purchase with %j',
    async (overrides) => {
      store.listPurchases.mockResolvedValue([buildPurchase(overrides)]);
      expect(await billing.getEntitlement()).toEqual(FREE);
      if (!IS_IOS) expect(store.acknowledgePurchase).not.toHaveBeenCalled();
    },
  );

  it('rejects when the query fails', async () => {
    store.listPurchases.mockRejectedValue(new Error('Store unreachable'));
    await expect(billing.getEntitlement()).rejects.toThrow('Store unreachable');
  });
});

describe('purchase', () => {
  it('grants the trial before the store lists the purchase', async () => {
    expect(await billing.purchase()).toEqual({
      status: 'purchased',
      entitlement: { tier: 'trial', expiresAt: NOW + 7 * DAY_MS },
    });
  });

  it.each([
    [{ status: 'cancelled' }, 'cancelled'],
    [{ status: 'refused' }, 'refused'],
    [{ status: 'pending' }, 'pending'],
    [{ status: 'completed', purchases: [buildPurchase({ state: 'pending' })] }, 'pending'],
  ])('maps native result %# to a status without an entitlement', async (result, status) => {
    store.requestPurchase.mockResolvedValue(result);
    expect(await billing.purchase()).toEqual({ status });
  });
});

it('forwards store changes until unsubscribed', () => {
  const [listener, remove] = [jest.fn(), jest.fn()];
  store.addListener.mockReturnValue({ remove });
  billing.subscribe(listener)();
  expect(store.addListener).toHaveBeenCalledWith('onPurchasesChanged', listener);
  expect(remove).toHaveBeenCalled();
});

it('opens the management page of the platform’s store', async () => {
  await billing.openManagementPage();
  expect(Linking.openURL).toHaveBeenCalledWith(
    IS_IOS
      ? 'https://apps.apple.com/account/subscriptions'
      : 'https://play.google.com/store/account/subscriptions?sku=weft.pro&package=app.weft.journal',
  );
});

if (IS_IOS) {
  it('grants access in a grace period, when expiresAt is in the past', async () => {
    const expiresAt = NOW - DAY_MS;
    store.listPurchases.mockResolvedValue([buildPurchase({ isTrial: false, expiresAt })]);
    expect(await billing.getEntitlement()).toEqual({ tier: 'pro', expiresAt });
  });

  it('treats an unverified transaction as a failed check', async () => {
    store.listPurchases.mockResolvedValue([buildPurchase({ state: 'unverified' })]);
    await expect(billing.getEntitlement()).rejects.toThrow('verification');
  });

  it('syncs with the App Store only on restore', async () => {
    store.syncPurchases.mockImplementation(async () => {
      store.listPurchases.mockResolvedValue([buildPurchase()]);
    });
    expect(await billing.getEntitlement()).toEqual(FREE);
    expect((await billing.restore()).tier).toBe('trial');
  });
} else {
  it('grants access after a failed acknowledgement and retries until it is acknowledged', async () => {
    store.acknowledgePurchase.mockRejectedValueOnce(new Error('Store unreachable'));
    expect((await billing.purchase()).status).toBe('purchased');
    for (const isAcknowledged of [false, true]) {
      store.listPurchases.mockResolvedValue([buildPurchase({ isAcknowledged })]);
      await billing.getEntitlement();
    }
    expect(store.acknowledgePurchase.mock.calls).toEqual([['purchase-1'], ['purchase-1']]);
  });

  it('reports pro after the estimated end of the trial', async () => {
    await billing.purchase();
    store.listPurchases.mockResolvedValue([buildPurchase()]);
    Date.now.mockReturnValue(NOW + 7 * DAY_MS);
    expect(await billing.getEntitlement()).toEqual({ tier: 'pro', expiresAt: null });
  });

  it('reports pro for a subscription that another installation purchased', async () => {
    store.requestPurchase.mockResolvedValue({ status: 'alreadyOwned' });
    store.listPurchases.mockResolvedValue([buildPurchase()]);
    const entitlement = { tier: 'pro', expiresAt: null };
    expect(await billing.purchase()).toEqual({ status: 'purchased', entitlement });
    expect(await billing.restore()).toEqual(entitlement);
  });
}
