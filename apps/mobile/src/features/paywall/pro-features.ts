import type { ProFeature } from '@weft/domain';

import type { IconName } from '@/shared/components/icon';

interface ProFeatureDescription {
  feature: ProFeature;
  icon: IconName;
  /** The Paywall's title when this feature opened it. */
  headline: string;
  title: string;
  description: string;
}

export const PRO_FEATURES: readonly ProFeatureDescription[] = [
  {
    feature: 'unlimitedThreads',
    icon: 'thread',
    headline: 'Room for every story',
    title: 'Unlimited threads',
    description: 'Go beyond your 3 free threads',
  },
  {
    feature: 'discovery',
    icon: 'sparkles',
    headline: 'See what keeps coming up',
    title: 'Thread discovery',
    description: 'Recurring people and topics, found for you',
  },
  {
    feature: 'summaries',
    icon: 'book',
    headline: 'Your month, retold',
    title: 'Monthly summaries',
    description: 'Themes, mood shifts and how far you came',
  },
  {
    feature: 'insights',
    icon: 'chart',
    headline: 'Know your patterns',
    title: 'Mood insights',
    description: 'Patterns across your weeks and months',
  },
  {
    feature: 'pdfExport',
    icon: 'document',
    headline: 'A story you can hold',
    title: 'PDF export',
    description: 'Any thread as a book to keep',
  },
  {
    feature: 'appearance',
    icon: 'palette',
    headline: 'A journal like you',
    title: 'Themes, fonts and mood packs',
    description: 'Make it look like yours',
  },
];
