import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IMAGE_ROLES } from '@/features/images/schema';
import type { ImageRole } from '@/features/images/types';
import { AppPressable } from '@/shared/components/AppPressable';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { commonStrings } from '@/shared/strings/common';
import { createThemedStyles, useStyles } from '@/shared/theme/themedStyles';
import { radii, sizes } from '@/shared/theme/tokens';

interface StepTabsProps {
  selectedRole: ImageRole;
  capturedRoles: ImageRole[];
  onSelect: (role: ImageRole) => void;
}

export function StepTabs({ selectedRole, capturedRoles, onSelect }: StepTabsProps): ReactNode {
  const styles = useStyles(themedStyles);

  return (
    <View role="tablist" style={styles.tabs}>
      {IMAGE_ROLES.map((role) => {
        const isSelected = role === selectedRole;
        const color = isSelected ? 'onPrimary' : 'textSecondary';
        return (
          <AppPressable
            key={role}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(role)}
            style={styles.tab}
          >
            {/* Android loses the radius of a flattened view that later gains a background. */}
            <View collapsable={false} style={[styles.pill, isSelected && styles.selectedPill]}>
              {capturedRoles.includes(role) && !isSelected && (
                <Icon icon={Check} size={13} color={color} />
              )}
              <AppText variant="captionMedium" color={color} maxFontSizeMultiplier={1.15}>
                {commonStrings.roles[role]}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  tabs: { flex: 1, maxWidth: 256, flexDirection: 'row' },
  tab: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    height: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.pill,
  },
  selectedPill: { backgroundColor: colors.primary },
}));
