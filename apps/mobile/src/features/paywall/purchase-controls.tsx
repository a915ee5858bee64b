import type { PurchaseResult } from '@weft/domain';
import type { ComponentProps } from 'react';

import { useSubscriptionOffer } from '@/application/subscription/subscription-queries';
import { Banner } from '@/shared/components/banner';
import { Button } from '@/shared/components/button';
import { Column } from '@/shared/components/layout';
import { Text } from '@/shared/components/text';

type PurchaseOutcome = PurchaseResult['status'] | 'failed';

const NOTICES: Partial<Record<PurchaseOutcome, ComponentProps<typeof Banner>>> = {
  pending: {
    icon: 'clock',
    tone: 'accent',
    title: 'Waiting for approval',
    message: 'Pro starts as soon as the store confirms it.',
  },
  refused: {
    icon: 'warning',
    tone: 'error',
    title: 'The store declined this purchase',
    message: 'Check your payment method and try again.',
  },
  failed: {
    icon: 'warning',
    tone: 'error',
    title: 'The purchase couldn’t be confirmed',
    message: 'Try again. If you were charged, tap Restore.',
  },
};

export function FooterHeading({ title, detail }: { title: string; detail: string }) {
  return (
    <Column aria-live="polite">
      <Text variant="subheading" isCentred maxFontSizeMultiplier={1.5}>
        {title}
      </Text>
      <Text variant="caption" colour="textSecondary" isCentred maxFontSizeMultiplier={1.5}>
        {detail}
      </Text>
    </Column>
  );
}

function describeOffer({ data }: ReturnType<typeof useSubscriptionOffer>) {
  if (!data) return { title: 'Weft Pro', detail: 'Asking the store for the price…' };
  if (data.isStoreUnreachable)
    return { title: 'The store couldn’t be reached', detail: 'Check your connection.' };
  if (!data.offer)
    return { title: 'Purchases are unavailable', detail: 'Pro isn’t on sale on this device.' };
  const { localizedPrice, period, trialDayCount } = data.offer;
  return {
    title: `${localizedPrice} a ${period}`,
    detail: trialDayCount ? `after a ${trialDayCount}-day free trial` : 'starting today',
  };
}

interface PurchaseControlsProps {
  /** Of the latest attempt. */
  outcome: PurchaseOutcome | undefined;
  isPurchasing: boolean;
  onPurchase(): void;
}

export function PurchaseControls({ outcome, isPurchasing, onPurchase }: PurchaseControlsProps) {
  const query = useSubscriptionOffer();
  const notice = outcome && NOTICES[outcome];
  return (
    <>
      {notice && <Banner {...notice} />}
      <FooterHeading {...describeOffer(query)} />
      {query.data?.isStoreUnreachable ? (
        <Button label="Try again" size="large" isBusy={query.isFetching} onPress={query.refetch} />
      ) : (
        <Button
          label="Subscribe"
          size="large"
          disabled={!query.data?.offer}
          isBusy={isPurchasing}
          onPress={onPurchase}
        />
      )}
      <Text variant="label" colour="textSecondary" isCentred maxFontSizeMultiplier={1.5}>
        Renews until you cancel. Journalling stays free.
      </Text>
    </>
  );
}
