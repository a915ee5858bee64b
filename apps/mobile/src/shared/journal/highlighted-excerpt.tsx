import { buildExcerpt, type TextRange } from '@weft/domain';
import { radius } from '@weft/tokens';

import { Text } from '../components/text';
import { createStyleHook } from '../theme/appearance-context';

interface HighlightedExcerptProps {
  text: string;
  ranges: readonly TextRange[];
}

export function HighlightedExcerpt({ text, ranges }: HighlightedExcerptProps) {
  const styles = useStyles();
  return (
    <Text variant="entry" numberOfLines={2}>
      {buildExcerpt(text, ranges).map((segment, index) =>
        segment.isHighlighted ? (
          <Text key={index} testID="highlight" variant="entry" style={styles.highlight}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

const useStyles = createStyleHook((colours) => ({
  highlight: {
    borderRadius: radius.small,
    color: colours.accentText,
    backgroundColor: `${colours.accent}30`,
  },
}));
