import type { Billing } from '@weft/domain';

import { defineDevSetting, updateDevSettings } from '../dev-settings';

const getTier = defineDevSetting({
  name: 'tier',
  label: 'Tier',
  options: ['free', 'trial', 'pro'],
});

const getEntitlement = async () => ({ tier: getTier(), expiresAt: null });

export const fakeBilling: Billing = {
  getEntitlement,
  restore: getEntitlement,
  getOffer: async () => ({ localizedPrice: '£24.99', period: 'year', trialDayCount: 7 }),
  async purchase() {
    await updateDevSettings({ tier: 'trial' });
    return { status: 'purchased', entitlement: await getEntitlement() };
  },
};
