import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { useMemoryCount } from '@/features/memories';
import { ListRow } from '@/shared/components/ListRow';
import { commonStrings } from '@/shared/strings/common';
import { settingsStrings } from '@/shared/strings/settings';

import { useStorageUsage } from '../hooks/useStorageUsage';
import { formatByteCount } from '../utils/formatByteCount';

export function StorageRow(): ReactNode {
  const router = useRouter();
  const { data: counts } = useMemoryCount({});
  const { data: usage } = useStorageUsage();

  return (
    <ListRow
      title={settingsStrings.storage.title}
      subtitle={
        counts && commonStrings.formatMemoryAndPhotoCounts(counts.memoryCount, counts.imageCount)
      }
      value={usage && formatByteCount(usage.total)}
      hasChevron
      onPress={() => router.navigate('/settings/storage')}
    />
  );
}
