import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { BackupScreen } from '@/features/backup';

export default function BackupRoute(): ReactNode {
  const { from } = useLocalSearchParams<{ from?: string }>();
  return <BackupScreen isFromGallery={from === 'gallery'} />;
}
