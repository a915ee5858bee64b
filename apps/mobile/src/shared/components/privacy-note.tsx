import { StyleSheet } from 'react-native';

import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';

export function PrivacyNote({ children }: { children: string }) {
  return (
    <Row gap="xs">
      <Icon name="shield" size={18} colour="primary" />
      <Text variant="caption" colour="textSecondary" style={styles.text}>
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
