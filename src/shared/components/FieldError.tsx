import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function FieldError({ message }: { message: string }): ReactNode {
  const { fontScale } = useWindowDimensions();
  useAnnouncement(message);
  return (
    <View style={styles.row}>
      <Icon icon={CircleAlert} size={18 * fontScale} color="error" />
      <AppText role="alert" variant="caption" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs, paddingTop: 2 },
  message: { flex: 1 },
});
