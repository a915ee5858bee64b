import type { SubscriptionOffer } from '@weft/domain';
import { orderBy, sumBy } from 'es-toolkit';

import type { NativeOffer } from '../../../modules/store-billing';

const DAY_COUNTS_BY_UNIT: Record<string, number> = { D: 1, W: 7, M: 30, Y: 365 };
const BILLING_PERIODS: Record<string, SubscriptionOffer['period']> = {
  P7D: 'week',
  P1W: 'week',
  P1M: 'month',
  P12M: 'year',
  P1Y: 'year',
};

function countPeriodDays(period: string): number {
  return sumBy(
    [...period.matchAll(/(\d+)([DWMY])/g)],
    ([, amount, unit = '']) => Number(amount) * (DAY_COUNTS_BY_UNIT[unit] ?? 0),
  );
}

/** Returns the eligible offer with the longest free trial, or else the base plan. */
export function selectOffer(
  nativeOffers: readonly NativeOffer[],
): { token: string; offer: SubscriptionOffer } | null {
  const candidates = nativeOffers.flatMap(({ token, isEligible, phases }) => {
    const recurringPhase = phases.at(-1);
    const period = recurringPhase && BILLING_PERIODS[recurringPhase.period];
    if (!isEligible || !period) return [];
    const freeDayCount = sumBy(phases, (phase) =>
      phase.isFree ? countPeriodDays(phase.period) * Math.max(phase.cycleCount, 1) : 0,
    );
    const localizedPrice = recurringPhase.formattedPrice;
    const offer = { localizedPrice, period, trialDayCount: freeDayCount || null };
    return { token, offer, freeDayCount, phaseCount: phases.length };
  });
  return orderBy(candidates, ['freeDayCount', 'phaseCount'], ['desc', 'asc'])[0] ?? null;
}
