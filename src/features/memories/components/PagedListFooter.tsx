import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { PagedList } from '@/lib/query/usePagedArchiveQuery';
import { Notice } from '@/shared/components/Notice';
import { commonStrings } from '@/shared/strings/common';
import { useTheme } from '@/shared/theme/useTheme';
import { getErrorMessage } from '@/shared/utils/errors';

/** Under a list that has items: a spinner while pages remain, or a retry after a failed read. */
export function PagedListFooter({ list }: { list: PagedList<unknown> }): ReactNode {
  const { colors } = useTheme();

  if (!list.items?.length) return null;
  if (list.error) {
    return (
      <Notice
        tone="error"
        message={getErrorMessage(list.error)}
        action={{ label: commonStrings.retry, onPress: list.retry }}
      />
    );
  }
  return (
    list.hasNextPage && (
      <ActivityIndicator aria-label={commonStrings.loading} color={colors.textSecondary} />
    )
  );
}
