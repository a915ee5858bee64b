import type { DateRange } from '@weft/domain';

import { PageTitle } from '@/shared/components/headers';
import { Column } from '@/shared/components/layout';
import { Text } from '@/shared/components/text';
import { formatDateRange } from '@/shared/formatting/date-format';

export interface FlowProps<Preview> {
  preview: Preview;
  fileName: string;
  /** Called once the journal has been changed and the file is no longer needed. */
  onFinish(): void;
}

interface FileHeadingProps {
  overline: string;
  title: string;
  dateRange: DateRange | null;
}

export function FileHeading({ overline, title, dateRange }: FileHeadingProps) {
  return (
    <Column gap="xs">
      <PageTitle overline={overline} title={title} />
      {dateRange && (
        <Text colour="textSecondary">
          {formatDateRange(dateRange.startDate, dateRange.endDate)}
        </Text>
      )}
    </Column>
  );
}
