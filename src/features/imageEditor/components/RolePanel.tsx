import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IMAGE_ROLES } from '@/features/images/schema';
import type { ImageRole } from '@/features/images/types';
import { AppText } from '@/shared/components/AppText';
import { Chip } from '@/shared/components/Chip';
import { ChipGroup } from '@/shared/components/ChipGroup';
import { commonStrings } from '@/shared/strings/common';
import { imageEditorStrings } from '@/shared/strings/imageEditor';
import { spacing } from '@/shared/theme/tokens';

interface RolePanelProps {
  selectedRole: ImageRole;
  onSelect: (role: ImageRole) => void;
}

export function RolePanel({ selectedRole, onSelect }: RolePanelProps): ReactNode {
  return (
    <View style={styles.panel}>
      <ChipGroup role="radiogroup">
        {IMAGE_ROLES.map((role) => (
          <Chip
            key={role}
            role="radio"
            aria-checked={role === selectedRole}
            label={commonStrings.roles[role]}
            variant={role === selectedRole ? 'filled' : 'outline'}
            onPress={() => onSelect(role)}
          />
        ))}
      </ChipGroup>
      <AppText variant="caption" color="textSecondary">
        {imageEditorStrings.roleHint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xxs, paddingHorizontal: spacing.page },
});
