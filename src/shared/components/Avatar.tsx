import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, useStyles } from '../theme/themedStyles';
import { radii, sizes } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';

/** The first letter or digit of the first and the last word of `name`. */
function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]\p{M}*/u) ?? []);
  const [firstInitial = Array.from(name)[0], ...otherInitials] = initials;
  return [firstInitial, otherInitials.at(-1)].join('').toUpperCase();
}

/** A decorative circle with the initials of `name`, or with `icon`. */
export function Avatar(props: { name: string } | { icon: IconComponent }): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <View aria-hidden style={styles.circle}>
      {'icon' in props ? (
        <Icon icon={props.icon} />
      ) : (
        <AppText variant="itemTitle" allowFontScaling={false} style={styles.initials}>
          {getInitials(props.name)}
        </AppText>
      )}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  circle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  // Newsreader's capitals sit above the centre of the line box.
  initials: { marginTop: 4 },
}));
