import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { commonStrings } from '../strings/common';
import { getErrorMessage } from '../utils/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  title?: string;
  onRetry?: () => unknown;
}

export function ErrorState({ error, title, onRetry }: ErrorStateProps): ReactNode {
  return (
    <EmptyState
      icon={CircleAlert}
      title={title ?? commonStrings.errorTitle}
      message={getErrorMessage(error)}
    >
      {onRetry && <Button label={commonStrings.retry} onPress={() => onRetry()} />}
    </EmptyState>
  );
}
