import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Renders a shared component without the router or any service. */
export function renderComponent(element: ReactElement) {
  return render(element, {
    wrapper: ({ children }) => (
      <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
    ),
  });
}
