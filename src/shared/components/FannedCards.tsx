import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, useStyles } from '../theme/themedStyles';
import { shadows } from '../theme/tokens';
import { Icon, type IconComponent } from './Icon';

/** The app's illustration: three cards, with `icon` on the front one. */
export function FannedCards({ icon }: { icon: IconComponent }): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <View aria-hidden style={styles.container}>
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
  container: { width: 164, height: 126, alignItems: 'center', alignSelf: 'center' },
  rearCard: { position: 'absolute', top: 13, width: 78, height: 104, borderRadius: 6 },
  leftCard: { left: 11, backgroundColor: colors.surfaceMuted, transform: [{ rotate: '-13deg' }] },
  rightCard: { right: 10, backgroundColor: colors.highlight, transform: [{ rotate: '11deg' }] },
  frontCard: {
    width: 84,
    height: 114,
    padding: 7,
    borderRadius: 6,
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
