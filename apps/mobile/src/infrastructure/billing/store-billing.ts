import type { Billing } from '@weft/domain';

const FREE_ENTITLEMENT = { tier: 'free', expiresAt: null } as const;

export function createStoreBilling(): Billing {
  return {
    getEntitlement: async () => FREE_ENTITLEMENT,
    getOffer: async () => null,
    purchase: async () => ({ status: 'refused' }),
    restore: async () => FREE_ENTITLEMENT,
  };
}
