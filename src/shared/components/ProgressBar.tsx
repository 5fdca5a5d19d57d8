import { clamp } from 'es-toolkit/math/clamp';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, useStyles } from '../theme/themedStyles';
import { radii } from '../theme/tokens';

interface ProgressBarProps {
  /** The completed fraction, from 0 to 1. */
  progress: number;
  /** The accessibility label. */
  label: string;
}

export function ProgressBar({ progress, label }: ProgressBarProps): ReactNode {
  const styles = useStyles(themedStyles);
  // progress is NaN for 0 of 0 items.
  const percentage = Math.round(clamp(progress || 0, 0, 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  track: {
    alignSelf: 'stretch',
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.progressTrack,
  },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
}));
