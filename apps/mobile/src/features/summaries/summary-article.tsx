import { addCalendarMonths, type SummaryContent, THREAD_COLOURS } from '@weft/domain';
import { radius, spacing } from '@weft/tokens';
import { compact } from 'es-toolkit';

import type { MonthlySummary } from '@/application/model/summary-queries';
import { useThreads } from '@/application/threads/thread-queries';
import { PageTitle } from '@/shared/components/headers';
import { Column, Row } from '@/shared/components/layout';
import { PrivacyNote } from '@/shared/components/privacy-note';
import { Text } from '@/shared/components/text';
import { formatDate, formatMonth } from '@/shared/formatting/date-format';
import { formatEntryCount } from '@/shared/formatting/number-format';
import { EntryCitation } from '@/shared/journal/entry-citation';
import { ThreadChip } from '@/shared/journal/thread-chip';
import { createStyleHook, useThreadColours } from '@/shared/theme/appearance-context';

import { SummaryMoodCard } from './summary-mood-card';

type Quotation = SummaryContent['quotations'][number];

/** Slate, for a theme that is not one of the writer's threads. */
const DISCOVERED_THEME_COLOUR = THREAD_COLOURS[9].light;

export function formatSummaryOverline({ month, entryCount }: MonthlySummary): string {
  return `${formatMonth(month)} · ${formatEntryCount(entryCount)}`;
}

export function SummaryArticle({
  summary,
  content,
}: {
  summary: MonthlySummary;
  content: SummaryContent;
}) {
  const styles = useStyles();
  const threads = useThreads();
  const getColour = (theme: Quotation['theme']) =>
    threads.find(({ id }) => id === theme?.threadId)?.colour ?? DISCOVERED_THEME_COLOUR;
  return (
    <>
      <PageTitle overline={formatSummaryOverline(summary)} title={content.title} />
      <Column gap="md" testID="summary-text">
        {content.text.split(/\n{2,}/).map((paragraph, index) => (
          <Text key={index} variant="entry" selectable style={styles.paragraph}>
            {paragraph}
          </Text>
        ))}
      </Column>
      {content.themes.length > 0 && (
        <Row wraps gap="xs" role="group" aria-label="Themes">
          {content.themes.map((theme) => (
            <ThreadChip key={theme.name} thread={{ name: theme.name, colour: getColour(theme) }} />
          ))}
        </Row>
      )}
      <SummaryMoodCard month={summary.month} content={content} />
      {content.quotations.length > 0 && (
        <Column gap="md">
          <Text variant="overline" colour="textSecondary" role="heading">
            {content.quotationsHeading}
          </Text>
          {content.quotations.map((quotation) => (
            <QuotationLink
              key={quotation.text}
              quotation={quotation}
              colour={getColour(quotation.theme)}
            />
          ))}
        </Column>
      )}
      <Column gap="xs" style={styles.question}>
        <Text variant="overline" colour="accentText" role="heading">
          To take into {formatMonth(addCalendarMonths(summary.month, 1), 'month')}
        </Text>
        <Text variant="entry">{content.question}</Text>
      </Column>
      <PrivacyNote>Written on this device from your own words.</PrivacyNote>
    </>
  );
}

function QuotationLink({
  quotation: { entryId, date, text, theme },
  colour,
}: {
  quotation: Quotation;
  colour: string;
}) {
  return (
    <EntryCitation
      entryId={entryId}
      label={text}
      caption={compact([formatDate(date, 'dayMonth'), theme?.name]).join(' · ')}
      ruleColour={useThreadColours(colour).foreground}
    >
      <Text variant="entry">“{text}”</Text>
    </EntryCitation>
  );
}

const useStyles = createStyleHook((colours) => ({
  paragraph: { lineHeight: 27 },
  question: {
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colours.accentContainer,
  },
}));
