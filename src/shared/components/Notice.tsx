import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useLayout } from '../hooks/useLayout';
import { commonStrings } from '../strings/common';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconComponent } from './Icon';
import { IconButton } from './IconButton';
import type { LabeledAction } from './LabeledAction';
import { TextButton } from './TextButton';

interface NoticeProps {
  title?: string;
  message: string;
  icon?: IconComponent;
  tone?: 'neutral' | 'error';
  action?: LabeledAction;
  onDismiss?: () => void;
  dismissLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** An inline banner. Its action sits beside the text, or under it where the row is too narrow. */
export function Notice({
  title,
  message,
  icon,
  tone = 'neutral',
  action,
  onDismiss,
  dismissLabel,
  style,
}: NoticeProps): ReactNode {
  const { isLargeText } = useLayout();
  const color = tone === 'error' ? 'error' : 'textSecondary';

  return (
    <Card style={[styles.card, onDismiss && styles.dismissible, style]}>
      {icon && !isLargeText && <Icon icon={icon} size={20} color={color} />}
      <View style={styles.content}>
        <View style={styles.texts}>
          {title !== undefined && <AppText variant="bodyMedium">{title}</AppText>}
          <AppText role={tone === 'error' ? 'alert' : undefined} variant="caption" color={color}>
            {message}
          </AppText>
        </View>
        {action && (
          <TextButton
            size="small"
            label={action.label}
            onPress={action.onPress}
            style={styles.action}
          />
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon={X}
          iconSize={18}
          color="textSecondary"
          label={dismissLabel ?? commonStrings.dismiss}
          onPress={onDismiss}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 0 },
  dismissible: { paddingRight: spacing.xxs },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  // With flexShrink too, Yoga would ignore flexBasis and the action would never wrap.
  texts: { flexGrow: 1, flexBasis: 170, maxWidth: '100%' },
  action: { marginVertical: -spacing.xs },
});
