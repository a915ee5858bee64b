import type { ReactNode } from 'react';

import { Card } from '@/shared/components/card';
import { Column } from '@/shared/components/layout';
import { Text } from '@/shared/components/text';
import { formatEntryCount, formatMoodScore } from '@/shared/formatting/number-format';

interface InsightCardProps {
  title: string;
  /** The pattern in the data, when there is enough evidence for one. */
  headline?: string | null;
  children: ReactNode;
}

export function InsightCard({ title, headline, children }: InsightCardProps) {
  return (
    <Card role="group" aria-label={title}>
      <Column gap="xs">
        <Text variant="overline" colour="textSecondary" role="heading">
          {title}
        </Text>
        {headline ? <Text variant="subheading">{headline}</Text> : null}
      </Column>
      {children}
    </Card>
  );
}

/** Returns the text equivalent of one bar or point. */
export function describeMeanScore(
  name: string,
  { meanScore, entryCount }: { meanScore: number | null; entryCount: number },
): string {
  if (meanScore === null) return `${name}: no moods`;
  return `${name}: ${formatMoodScore(meanScore)} out of 5, from ${formatEntryCount(entryCount)}`;
}
