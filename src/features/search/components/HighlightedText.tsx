import type { ComponentProps, ReactNode } from 'react';
import { Text } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { textStyles } from '@/shared/theme/textStyles';
import { createThemedStyles, useStyles } from '@/shared/theme/themedStyles';

import type { TextSegment } from '../types';

interface HighlightedTextProps extends ComponentProps<typeof AppText> {
  segments: TextSegment[];
}

export function HighlightedText({ segments, ...textProps }: HighlightedTextProps): ReactNode {
  const styles = useStyles(themedStyles);
  if (segments.length === 0) return null;
  const matchStyle = [styles.match, textProps.variant !== 'itemTitle' && styles.bold];

  return (
    <AppText {...textProps}>
      {segments.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} testID="search-match" style={matchStyle}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  match: { color: colors.textPrimary, backgroundColor: colors.highlight },
  bold: { fontFamily: textStyles.button.fontFamily },
}));
