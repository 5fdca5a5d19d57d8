import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { LaunchGate } from '@/features/startup';

import { AppProviders } from './AppProviders';
import type { AppServices } from './appServices';

const routeContext = require.context('./app');

export function AppRoot({ getServices }: { getServices: () => Promise<AppServices> }): ReactNode {
  return (
    <LaunchGate load={getServices}>
      {(services) => (
        <AppProviders services={services}>
          <ExpoRoot context={routeContext} />
        </AppProviders>
      )}
    </LaunchGate>
  );
}
