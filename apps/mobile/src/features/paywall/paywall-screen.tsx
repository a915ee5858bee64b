import { partition } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { useAction } from '@/application/query-hooks';
import {
  purchaseSubscription,
  restorePurchases,
} from '@/application/subscription/entitlement-store';
import { useSubscriptionOffer } from '@/application/subscription/subscription-queries';
import { Button } from '@/shared/components/button';
import { NavigationHeader, PageTitle } from '@/shared/components/headers';
import { Column } from '@/shared/components/layout';
import { ListRow } from '@/shared/components/list-group';
import { Screen } from '@/shared/components/screen';
import { Text } from '@/shared/components/text';
import { showToast } from '@/shared/components/toast';
import { ThreadsIllustration } from '@/shared/illustrations/threads-illustration';

import { clearPendingAction, closePaywallAndResume } from './paywall-navigation';
import { PRO_FEATURES } from './pro-features';

const STORE_ERROR_MESSAGE = 'The store couldn’t be reached. Please try again.';

export function PaywallScreen() {
  const parameters = useLocalSearchParams<{ feature?: string }>();
  const features = partition(PRO_FEATURES, ({ feature }) => feature === parameters.feature).flat();
  const { data: offer } = useSubscriptionOffer();
  const purchase = useAction(purchaseSubscription, STORE_ERROR_MESSAGE);
  const restore = useAction(restorePurchases, STORE_ERROR_MESSAGE);
  useEffect(() => clearPendingAction, []);

  const startPurchase = () =>
    purchase.mutate(undefined, {
      onSuccess: (status) => status === 'purchased' && closePaywallAndResume(),
    });
  const startRestore = () =>
    restore.mutate(undefined, {
      onSuccess: (tier) =>
        tier === 'free' ? showToast('No subscription was found.') : closePaywallAndResume(),
    });

  return (
    <Screen
      testID="paywall-screen"
      header={
        <NavigationHeader
          isModal
          actions={<Button label="Restore" variant="text" onPress={startRestore} />}
        />
      }
      footer={
        <>
          <Text variant="subheading" isCentred>
            {offer ? `${offer.localizedPrice} a ${offer.period}` : 'Purchases are unavailable'}
          </Text>
          <Button
            label="Subscribe"
            size="large"
            disabled={!offer}
            isBusy={purchase.isPending}
            onPress={startPurchase}
          />
        </>
      }
    >
      <ThreadsIllustration height={116} />
      <PageTitle overline="Weft Pro" title={features[0]?.headline ?? ''} />
      <Column>
        {features.map(({ feature, icon, title, description }) => (
          <ListRow key={feature} icon={icon} title={title} subtitle={description} />
        ))}
      </Column>
    </Screen>
  );
}
