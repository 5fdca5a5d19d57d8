import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ErrorState } from '@/shared/components/ErrorState';
import { Skeleton } from '@/shared/components/Skeleton';
import { SkeletonGroup } from '@/shared/components/SkeletonGroup';
import { radii } from '@/shared/theme/tokens';

import { ViewerHeader } from './ViewerHeader';

interface ViewerPlaceholderProps {
  title?: string;
  isLoading: boolean;
  error: Error | null;
  onRetry: () => unknown;
  onClose: () => void;
  /** The empty state. */
  children: ReactNode;
}

/** What a full-screen view shows while it has no image: loading, an error, or its empty state. */
export function ViewerPlaceholder({
  title,
  isLoading,
  error,
  onRetry,
  onClose,
  children,
}: ViewerPlaceholderProps): ReactNode {
  return (
    <>
      <ViewerHeader title={title} onClose={onClose} />
      {error && <ErrorState error={error} onRetry={onRetry} />}
      {!error && isLoading && (
        <SkeletonGroup style={styles.loading}>
          <Skeleton width={260} height="55%" radius={radii.keepsake} />
        </SkeletonGroup>
      )}
      {!error && !isLoading && children}
    </>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
