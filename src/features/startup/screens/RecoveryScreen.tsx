import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { Screen } from '@/shared/components/Screen';
import { commonStrings } from '@/shared/strings/common';
import { startupStrings } from '@/shared/strings/startup';
import { ThemeProvider } from '@/shared/theme/ThemeProvider';
import { getErrorMessage } from '@/shared/utils/errors';

interface RecoveryScreenProps {
  error: unknown;
  retry: () => unknown;
}

/** Shown when launch or rendering fails, so it relies on no provider above it. */
export function RecoveryScreen({ error, retry }: RecoveryScreenProps): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  return (
    <SafeAreaProvider>
      <ThemeProvider scheme={scheme}>
        <Screen>
          <EmptyState
            icon={LifeBuoy}
            title={commonStrings.errorTitle}
            message={`${getErrorMessage(error)}\n${startupStrings.nothingDeleted}`}
          >
            <Button label={commonStrings.retry} onPress={retry} />
            <AppText
              selectable
              variant="caption"
              color="textSecondary"
              align="center"
              numberOfLines={4}
            >
              {String(error)}
            </AppText>
          </EmptyState>
        </Screen>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
