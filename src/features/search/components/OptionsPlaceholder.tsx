import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { ErrorState } from '@/shared/components/ErrorState';
import { Skeleton } from '@/shared/components/Skeleton';
import { SkeletonGroup } from '@/shared/components/SkeletonGroup';
import { spacing } from '@/shared/theme/tokens';

interface OptionsPlaceholderProps {
  query: UseQueryResult;
  emptyMessage: string;
}

/** The loading, error or empty state of a filter sheet. */
export function OptionsPlaceholder({ query, emptyMessage }: OptionsPlaceholderProps): ReactNode {
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  if (query.isPending) {
    return (
      <SkeletonGroup style={styles.placeholder}>
        <Skeleton width="60%" />
        <Skeleton width="45%" />
        <Skeleton width="55%" />
      </SkeletonGroup>
    );
  }
  return (
    <AppText color="textSecondary" style={styles.placeholder}>
      {emptyMessage}
    </AppText>
  );
}

const styles = StyleSheet.create({ placeholder: { gap: spacing.xl, paddingVertical: spacing.md } });
