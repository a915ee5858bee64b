import type { ComponentProps, ReactNode } from 'react';

import { Column, Row } from '../components/layout';
import { Text } from '../components/text';
import { ThreadAvatar } from './thread-avatar';

const MAX_TITLE_NAME_LENGTH = 20;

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
        <Text
          variant={isLarge && thread.name.length <= MAX_TITLE_NAME_LENGTH ? 'title' : 'subheading'}
          maxFontSizeMultiplier={1.5}
        >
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
