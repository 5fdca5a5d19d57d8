import type { ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';

import { spacing } from '../theme/tokens';
import { AppText } from './AppText';

export function SectionLabel({ style, ...textProps }: TextProps): ReactNode {
  return (
    <AppText
      role="heading"
      variant="label"
      color="textSecondary"
      {...textProps}
      style={[styles.label, style]}
    />
  );
}

const styles = StyleSheet.create({ label: { marginTop: spacing.md } });
