import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppPressable } from '@/shared/components/AppPressable';
import { AppText } from '@/shared/components/AppText';
import { Avatar } from '@/shared/components/Avatar';
import { Icon, type IconComponent } from '@/shared/components/Icon';
import { createThemedStyles, useStyles } from '@/shared/theme/themedStyles';
import { radii, spacing } from '@/shared/theme/tokens';

interface SourceOptionProps {
  icon: IconComponent;
  label: string;
  hint: string;
  onPress: () => void;
}

export function SourceOption({ icon, label, hint, onPress }: SourceOptionProps): ReactNode {
  const styles = useStyles(themedStyles);

  return (
    <AppPressable
      aria-label={label}
      accessibilityHint={hint}
      onPress={onPress}
      style={styles.option}
    >
      <Avatar icon={icon} />
      <View style={styles.texts}>
        <AppText variant="button">{label}</AppText>
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      </View>
      <Icon icon={ChevronRight} size={18} color="textSecondary" />
    </AppPressable>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    marginBottom: spacing.sm,
    padding: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
}));
