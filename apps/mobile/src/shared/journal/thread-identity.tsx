import type { ComponentProps, ReactNode } from 'react';

import { Column, Row } from '../components/layout';
import { Text } from '../components/text';
import { ThreadAvatar } from './thread-avatar';

interface ThreadIdentityProps extends Pick<ComponentProps<typeof ThreadAvatar>, 'thread'> {
  caption: string;
  trailing?: ReactNode;
  isLarge?: boolean;
}

export function ThreadIdentity({ thread, caption, trailing, isLarge }: ThreadIdentityProps) {
  return (
    <Row gap="md">
      <ThreadAvatar thread={thread} size={isLarge ? 56 : undefined} />
      <Column isFlexible>
        <Text variant={isLarge ? 'title' : 'subheading'} maxFontSizeMultiplier={1.5}>
          {thread.name}
        </Text>
        <Text variant="caption" colour="textSecondary">
          {caption}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}
