import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, useStyles } from '@/shared/theme/themedStyles';
import { durationsMs, radii, shadows, spacing } from '@/shared/theme/tokens';

const CANVAS_WIDTH = 348;
const CANVAS_HEIGHT = 284;

/** Back to front, in canvas points. */
const KEEPSAKES = [
  {
    source: require('@assets/welcome/robin-card.jpg'),
    rotate: '-13deg',
    frame: { left: 20, top: 46, width: 118, height: 165 },
  },
  {
    source: require('@assets/welcome/drawing.jpg'),
    rotate: '8deg',
    frame: { left: 176, top: 76, width: 158, height: 118 },
  },
  {
    source: require('@assets/welcome/birthday-card.jpg'),
    rotate: '-1deg',
    frame: { left: 104, top: 25, width: 134, height: 188 },
  },
  {
    source: require('@assets/welcome/ticket.jpg'),
    rotate: '-5deg',
    frame: { left: 44, top: 187, width: 162, height: 69 },
  },
];

interface WelcomeCollageProps {
  maxWidth: number;
  maxHeight: number;
}

export function WelcomeCollage({ maxWidth, maxHeight }: WelcomeCollageProps): ReactNode {
  const styles = useStyles(themedStyles);
  const scale = Math.min((maxWidth - spacing.xl) / CANVAS_WIDTH, maxHeight / CANVAS_HEIGHT);

  return (
    <View
      aria-hidden
      style={[styles.backdrop, { width: maxWidth, minHeight: CANVAS_HEIGHT * scale }]}
    >
      <View style={[styles.canvas, { transform: [{ scale }] }]}>
        {KEEPSAKES.map(({ source, rotate, frame }, index) => (
          <View key={index} style={[styles.keepsake, frame, { transform: [{ rotate }] }]}>
            <Image source={source} transition={durationsMs.short} style={styles.image} />
          </View>
        ))}
      </View>
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  backdrop: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
  canvas: { position: 'absolute', width: CANVAS_WIDTH, height: CANVAS_HEIGHT },
  keepsake: { position: 'absolute', borderRadius: radii.keepsake, boxShadow: shadows.keepsake },
  image: { flex: 1, borderRadius: radii.keepsake },
}));
