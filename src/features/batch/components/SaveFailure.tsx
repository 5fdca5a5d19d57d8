import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { NavigationBar } from '@/shared/components/NavigationBar';
import { Screen } from '@/shared/components/Screen';
import { useGoBack } from '@/shared/hooks/useGoBack';
import { batchStrings } from '@/shared/strings/batch';
import { commonStrings } from '@/shared/strings/common';
import { getErrorMessage } from '@/shared/utils/errors';

/** Replaces the camera, so that nobody goes on discarding paper while saves fail. */
export function SaveFailure({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactNode {
  const goBack = useGoBack();

  return (
    <Screen>
      <NavigationBar onClose={goBack} />
      <EmptyState
        icon={CircleAlert}
        title={batchStrings.saveFailedTitle}
        message={`${getErrorMessage(error)}\n${batchStrings.photosKept}`}
      >
        <Button label={commonStrings.retry} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
