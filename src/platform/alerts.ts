import { Alert } from 'react-native';

import type { Alerts } from '@/lib/services/alerts';

export const alerts: Alerts = {
  showAlert: ({ title, message, buttons }) =>
    new Promise((resolve) => {
      const alertButtons = buttons.map(({ label, value, style }) => ({
        text: label,
        style,
        onPress: () => resolve(value),
      }));
      Alert.alert(title, message, alertButtons, {
        cancelable: true,
        onDismiss: () => resolve(null),
      });
    }),
};
