import type { ReactNode } from 'react';

import { NavigationBar } from '@/shared/components/NavigationBar';
import { Screen } from '@/shared/components/Screen';
import { ScrollPage } from '@/shared/components/ScrollPage';
import { restoreStrings } from '@/shared/strings/restore';

import { RestoreStep } from '../components/RestoreStep';

export function RestoreScreen(): ReactNode {
  return (
    <Screen isReadableWidth>
      <NavigationBar />
      <ScrollPage title={restoreStrings.title} footnote={restoreStrings.footnote}>
        <RestoreStep />
      </ScrollPage>
    </Screen>
  );
}
