import type { ReactNode } from 'react';

import { NavigationBar } from '@/shared/components/NavigationBar';
import { Screen } from '@/shared/components/Screen';
import { restoreStrings } from '@/shared/strings/restore';

import { BackupPage } from '../components/BackupPage';
import { RestoreStep } from '../components/RestoreStep';

export function RestoreScreen(): ReactNode {
  return (
    <Screen isReadableWidth>
      <NavigationBar />
      <BackupPage title={restoreStrings.title} footnote={restoreStrings.footnote}>
        <RestoreStep />
      </BackupPage>
    </Screen>
  );
}
