import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppRoot } from './AppRoot';
import type { AppServices } from './appServices';

export function registerApp(loadServices: () => Promise<AppServices>): void {
  void preventAutoHideAsync();

  // Android can mount the root again in the same process, which must not open a second database.
  let servicesPromise: Promise<AppServices> | null = null;

  async function getServices(): Promise<AppServices> {
    try {
      return await (servicesPromise ??= loadServices());
    } catch (error) {
      servicesPromise = null;
      throw error;
    }
  }

  registerRootComponent(() => <AppRoot getServices={getServices} />);
}
