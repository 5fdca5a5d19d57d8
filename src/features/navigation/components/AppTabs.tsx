import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { tabDefinitions } from '../tabDefinitions';
import { TabBar } from './TabBar';

export function AppTabs(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {tabDefinitions.map(({ routeName, label }) => (
        <Tabs.Screen key={routeName} name={routeName} options={{ title: label }} />
      ))}
    </Tabs>
  );
}
