import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/shared/components/ListRow';
import { NavigationBar } from '@/shared/components/NavigationBar';
import { Screen } from '@/shared/components/Screen';
import { ScrollPage } from '@/shared/components/ScrollPage';
import { commonStrings } from '@/shared/strings/common';
import { syncStrings } from '@/shared/strings/sync';

import { SyncStatusCard } from '../components/SyncStatusCard';
import { WebDavAccountRows } from '../components/WebDavAccountRows';
import { useSyncState } from '../hooks/useSyncState';
import { ConnectionScreen } from './ConnectionScreen';

const TITLES = { icloud: syncStrings.iCloud, webdav: syncStrings.form.title };

/** The account and its status, or the connection form while there is no account. */
export function CloudAccountScreen(): ReactNode {
  const router = useRouter();
  const account = useSyncState('account');

  if (account === null) return <ConnectionScreen backLabel={commonStrings.tabs.settings} />;
  return (
    <Screen isReadableWidth>
      <NavigationBar backLabel={commonStrings.tabs.settings} />
      <ScrollPage
        title={account ? TITLES[account.provider] : syncStrings.cloudAccount}
        footnote={syncStrings.account.footnote}
      >
        <SyncStatusCard />
        {account?.provider === 'webdav' ? (
          <WebDavAccountRows account={account} />
        ) : (
          <ListRow
            title={syncStrings.account.useOwnCloud}
            subtitle={syncStrings.account.providerNames}
            hasChevron
            onPress={() => router.push('/settings/webdav')}
          />
        )}
      </ScrollPage>
    </Screen>
  );
}
