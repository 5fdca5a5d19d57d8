import type { TextStyle } from 'react-native';

import type { fontSources } from './fonts';

export const textStyles = {
  display: {
    fontFamily: 'Newsreader_500Medium',
    fontSize: 34,
    lineHeight: 40,
    letterSpacing: -0.5,
  },
  headline: {
    fontFamily: 'Newsreader_500Medium',
    fontSize: 26,
    lineHeight: 32,
    letterSpacing: -0.2,
  },
  headlineItalic: { fontFamily: 'Newsreader_400Regular_Italic', fontSize: 26, lineHeight: 32 },
  title: { fontFamily: 'Newsreader_500Medium', fontSize: 20, lineHeight: 26 },
  itemTitle: {
    fontFamily: 'Newsreader_500Medium',
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: -0.2,
  },
  paragraph: { fontFamily: 'Newsreader_400Regular', fontSize: 18, lineHeight: 27 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: 'Inter_500Medium', fontSize: 15, lineHeight: 21 },
  button: { fontFamily: 'Inter_600SemiBold', fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 18 },
  captionMedium: { fontFamily: 'Inter_500Medium', fontSize: 13, lineHeight: 18 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18 },
  small: { fontFamily: 'Inter_500Medium', fontSize: 11, lineHeight: 14 },
  smallStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle & { fontFamily: keyof typeof fontSources }>;

export type TextVariant = keyof typeof textStyles;
