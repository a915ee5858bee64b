import { NavigationHeader } from '@/shared/components/headers';
import { Column } from '@/shared/components/layout';
import { Screen } from '@/shared/components/screen';
import { Text } from '@/shared/components/text';

import { TERMS_SECTIONS } from './terms-text';

export function TermsScreen() {
  return (
    <Screen header={<NavigationHeader title="Terms" />}>
      <Column gap="xl">
        {TERMS_SECTIONS.map(({ title, text }) => (
          <Column key={title} gap="xs">
            <Text variant="subheading" role="heading">
              {title}
            </Text>
            <Text colour="textSecondary">{text}</Text>
          </Column>
        ))}
      </Column>
    </Screen>
  );
}
