import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { themeColors } from '../theme/colors';
import { useTheme } from '../theme/useTheme';

interface ToggleProps {
  /** The accessibility label. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function Toggle({ label, value, onValueChange }: ToggleProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Switch
      // Only View, Text, TextInput and Pressable translate aria-label for the platform.
      accessibilityLabel={label}
      value={value}
      onValueChange={onValueChange}
      trackColor={{ false: colors.border, true: colors.switchTrack }}
      ios_backgroundColor={colors.border}
      thumbColor={themeColors.light.surface}
    />
  );
}
