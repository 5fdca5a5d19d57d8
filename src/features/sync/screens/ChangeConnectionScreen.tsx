import type { ReactNode } from 'react';

import { useGoBack } from '@/shared/hooks/useGoBack';

import { useSyncState } from '../hooks/useSyncState';
import { ConnectionScreen } from './ConnectionScreen';

/** The connection form above an existing account. It closes once connected. */
export function ChangeConnectionScreen(): ReactNode {
  const goBack = useGoBack();
  const account = useSyncState('account');
  return (
    <ConnectionScreen
      account={account?.provider === 'webdav' ? account : undefined}
      onConnected={goBack}
    />
  );
}
