import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ChipGroup } from '@/shared/components/ChipGroup';
import { sizes } from '@/shared/theme/tokens';

/** A heading and its action, at opposite ends of a line that wraps for large text. */
export function ListHeading({ children }: { children: ReactNode }): ReactNode {
  return <ChipGroup style={styles.heading}>{children}</ChipGroup>;
}

const styles = StyleSheet.create({
  heading: { minHeight: sizes.row, alignContent: 'center', justifyContent: 'space-between' },
});
