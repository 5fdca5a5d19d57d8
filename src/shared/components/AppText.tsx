import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import { textStyles, type TextVariant } from '../theme/textStyles';
import { useTheme } from '../theme/useTheme';

/** Headings grow less than body text, so that their words still fit a narrow screen. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.5,
  headline: 1.6,
  headlineItalic: 1.6,
  title: 1.75,
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  // iOS does not shrink lineHeight with the font. If rounding makes the frame shorter than one line,
  // no size fits and the text is drawn at 4 points.
  const { lineHeight, ...font } = textStyles[variant];
  const lineStyle = !textProps.adjustsFontSizeToFit && { lineHeight };
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[font, lineStyle, { color: colors[color], textAlign: align }, style]}
    />
  );
}
