import Check from 'lucide-react-native/icons/check';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/shared/components/Icon';
import { createThemedStyles, useStyles } from '@/shared/theme/themedStyles';
import { radii } from '@/shared/theme/tokens';

interface TileMarkProps {
  isTreasured: boolean;
  /** Undefined outside selection mode. */
  isChecked?: boolean;
}

/** The circle in a tile's corner: a checkbox in selection mode, otherwise the treasured heart. */
export function TileMark({ isTreasured, isChecked }: TileMarkProps): ReactNode {
  const styles = useStyles(themedStyles);

  if (isChecked !== undefined) {
    return (
      <View style={[styles.mark, isChecked ? styles.checked : styles.unchecked]}>
        {isChecked && <Icon icon={Check} size={17} color="onPrimary" />}
      </View>
    );
  }
  if (!isTreasured) return null;
  return (
    <View style={styles.mark}>
      <Icon icon={Heart} size={14} color="treasured" isFilled />
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  mark: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  checked: { backgroundColor: colors.primary },
  unchecked: { borderWidth: 1, borderColor: colors.textSecondary },
}));
