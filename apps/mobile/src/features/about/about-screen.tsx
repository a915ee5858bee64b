import Constants from 'expo-constants';
import { router } from 'expo-router';

import { NavigationHeader, PageTitle } from '@/shared/components/headers';
import { ListGroup, ListRow } from '@/shared/components/list-group';
import { Screen } from '@/shared/components/screen';
import { Text } from '@/shared/components/text';
import { ThreadsIllustration } from '@/shared/illustrations/threads-illustration';

export function AboutScreen() {
  return (
    <Screen header={<NavigationHeader title="About" />}>
      <ThreadsIllustration height={170} />
      <PageTitle
        overline={`Version ${Constants.expoConfig?.version}`}
        title="Weft, a thematic journal"
      />
      <Text variant="entry" colour="textSecondary">
        On a loom, the weft is the thread that runs across all the others and makes them cloth. Here
        your days stand in a row, and your stories run through them.
      </Text>
      <ListGroup>
        <ListRow
          icon="shield"
          title="Privacy"
          onPress={() => router.navigate('/settings/privacy')}
        />
        <ListRow icon="document" title="Terms" onPress={() => router.navigate('/terms')} />
        <ListRow
          icon="book"
          title="Licences"
          subtitle="Open-source software, fonts and data"
          onPress={() => router.navigate('/settings/licences')}
        />
      </ListGroup>
    </Screen>
  );
}
