import type { ReactNode } from 'react';

import { NavigationBar } from '@/shared/components/NavigationBar';
import { Screen } from '@/shared/components/Screen';
import { ScrollPage } from '@/shared/components/ScrollPage';
import { commonStrings } from '@/shared/strings/common';

/** A scrolling screen that Settings opens. */
export function SettingsPage({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Screen isReadableWidth>
      <NavigationBar backLabel={commonStrings.tabs.settings} />
      <ScrollPage title={title}>{children}</ScrollPage>
    </Screen>
  );
}
