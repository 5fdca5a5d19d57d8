import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, useStyles } from '../theme/themedStyles';
import { shadows } from '../theme/tokens';
import { Icon, type IconComponent } from './Icon';

const HEIGHT = 126;
const COMPACT_SCALE = 0.6;

interface FannedCardsProps {
  icon: IconComponent;
  isCompact?: boolean;
}

/** The app's illustration: three cards, with `icon` on the front one. */
export function FannedCards({ icon, isCompact = false }: FannedCardsProps): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <View aria-hidden testID="fanned-cards" style={[styles.container, isCompact && styles.compact]}>
      <View style={[styles.rearCard, styles.leftCard]} />
      <View style={[styles.rearCard, styles.rightCard]} />
      <View style={styles.frontCard}>
        <View style={styles.frame}>
          <Icon icon={icon} size={30} />
        </View>
      </View>
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  container: { width: 164, height: HEIGHT, alignItems: 'center', alignSelf: 'center' },
  // A transform does not affect layout, so the margin gives back the unused height.
  compact: {
    marginVertical: (HEIGHT * (COMPACT_SCALE - 1)) / 2,
    transform: [{ scale: COMPACT_SCALE }],
  },
  rearCard: { position: 'absolute', top: 13, width: 78, height: 104, borderRadius: 6 },
  leftCard: { left: 11, backgroundColor: colors.surfaceMuted, transform: [{ rotate: '-13deg' }] },
  rightCard: { right: 10, backgroundColor: colors.highlight, transform: [{ rotate: '11deg' }] },
  frontCard: {
    width: 84,
    height: 114,
    padding: 6,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.keepsake,
  },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
