import { type Entitlement, isInGracePeriod, toCalendarDate } from '@weft/domain';

import { useAction } from '@/application/query-hooks';
import {
  openSubscriptionManagement,
  restorePurchases,
  useEntitlement,
} from '@/application/subscription/entitlement-store';
import { showToast } from '@/shared/components/toast';
import { formatDate } from '@/shared/formatting/date-format';

function describeEntitlement(entitlement: Entitlement): string {
  const { tier, expiresAt } = entitlement;
  if (tier === 'free') return 'You’re on the free plan';
  if (isInGracePeriod(entitlement)) return 'Payment is due. Check your store account to keep Pro';
  if (expiresAt === null) return tier === 'trial' ? 'Free trial' : 'Active';
  const date = toCalendarDate(expiresAt);
  return tier === 'trial'
    ? `Trial ends ${formatDate(date, 'dayMonth')}`
    : `Active, paid until ${formatDate(date, 'dayMonthYear')}`;
}

/** The status and the actions that the Paywall and Settings share. */
export function useSubscription() {
  const restoration = useAction(restorePurchases, null);
  const management = useAction(
    openSubscriptionManagement,
    'The store couldn’t be opened. Look under Subscriptions in your store account.',
  );
  return {
    isSubscribed: useEntitlement(({ tier }) => tier !== 'free'),
    statusText: useEntitlement(describeEntitlement),
    restoration,
    openManagementPage: () => management.mutate(),
    startRestore: () =>
      restoration.mutate(undefined, {
        onSuccess: (tier) =>
          showToast(
            tier === 'free'
              ? 'No subscription was found for this store account.'
              : 'Weft Pro has been restored.',
          ),
        onError: () => showToast('The store couldn’t be reached. Please try again.'),
      }),
  };
}
