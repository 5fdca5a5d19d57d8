import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { confirmAction } from '@/lib/services/alerts';
import { useServices } from '@/lib/services/ServicesContext';
import { ListRow } from '@/shared/components/ListRow';
import { commonStrings } from '@/shared/strings/common';
import { syncStrings } from '@/shared/strings/sync';

import { useSyncEngine } from '../SyncContext';
import type { WebDavAccount } from '../types';

const strings = syncStrings.account;

export function WebDavAccountRows({ account }: { account: WebDavAccount }): ReactNode {
  const router = useRouter();
  const { alerts } = useServices();
  const engine = useSyncEngine();
  const disconnectLabel = engine.hasDefaultAccount ? strings.useICloud : strings.disconnect;

  const disconnection = useMutation({
    async mutationFn() {
      const isConfirmed = await confirmAction(alerts, {
        title: strings.disconnectTitle,
        message: strings.disconnectMessage,
        confirmLabel: disconnectLabel,
      });
      if (isConfirmed) await engine.disconnectAccount();
    },
  });

  return (
    <>
      <ListRow
        title={new URL(account.url).host}
        subtitle={strings.formatConnectedAs(account.userName)}
        value={commonStrings.change}
        hasChevron
        onPress={() => router.push('/settings/webdav')}
      />
      <ListRow
        title={disconnectLabel}
        titleColor={engine.hasDefaultAccount ? undefined : 'error'}
        onPress={() => disconnection.mutate()}
      />
    </>
  );
}
