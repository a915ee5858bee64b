import { type Thread, truncateGraphemes } from '@weft/domain';
import { radius } from '@weft/tokens';
import { StyleSheet, View } from 'react-native';

import { Text } from '../components/text';
import { useThreadColours } from '../theme/appearance-context';

interface ThreadAvatarProps {
  thread: Pick<Thread, 'name' | 'colour' | 'emoji'>;
  size?: number;
}

/** The thread's emoji, or else its initial, in a circle of its colour. */
export function ThreadAvatar({ thread, size = 46 }: ThreadAvatarProps) {
  const { foreground, container } = useThreadColours(thread.colour);
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, borderColor: foreground, backgroundColor: container },
      ]}
    >
      <Text allowFontScaling={false} style={{ fontSize: size * 0.44, lineHeight: size * 0.66 }}>
        {thread.emoji ?? truncateGraphemes(thread.name.trim(), 1).toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.round,
  },
});
