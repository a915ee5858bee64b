import { useQuery } from '@tanstack/react-query';
import { withTimeout } from 'es-toolkit';

import { useAppContext } from '../app-context';
import { BILLING_REQUEST_TIMEOUT_MS } from './entitlement-store';

export function useSubscriptionOffer() {
  const { billing } = useAppContext();
  return useQuery({
    queryKey: ['subscription-offer'],
    queryFn: () => withTimeout(() => billing.getOffer(), BILLING_REQUEST_TIMEOUT_MS),
    staleTime: 0,
  });
}
