import type Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/useTheme';

/** The default export of any `lucide-react-native/icons/*` module. */
export type IconComponent = typeof Search;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

/** A decorative icon; the control around it carries the accessibility label. */
export function Icon({
  icon: Glyph,
  size = 22,
  color = 'textPrimary',
  isFilled = false,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        strokeWidth={1.75}
      />
    </View>
  );
}
