import { useQuery } from '@tanstack/react-query';
import { attemptAsync, withTimeout } from 'es-toolkit';

import { useAppContext } from '../app-context';
import { BILLING_REQUEST_TIMEOUT_MS, useEntitlement } from './entitlement-store';

/** An unreachable store is a normal offline state, so it is returned as data and not reported. */
export function useSubscriptionOffer() {
  const { billing } = useAppContext();
  return useQuery({
    // Trial eligibility changes with the tier.
    queryKey: ['subscription-offer', useEntitlement(({ tier }) => tier)],
    async queryFn() {
      const [error, offer] = await attemptAsync(() =>
        withTimeout(() => billing.getOffer(), BILLING_REQUEST_TIMEOUT_MS),
      );
      return { offer, isStoreUnreachable: error !== null };
    },
    staleTime: 0,
    gcTime: 0,
  });
}
