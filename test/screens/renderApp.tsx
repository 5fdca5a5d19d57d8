import { act, configure } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/AppProviders';

import type { TestServices } from '../createTestServices';

configure({ asyncUtilTimeout: 20_000 });

/** Renders the real routes at `url`. */
export async function renderApp(services: TestServices, url = '/'): Promise<void> {
  // Recognition, sync and rendering update the screen at times that no act() call can enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => {
      // renderRouter enables fake timers, under which real file and image work cannot finish.
      jest.useRealTimers();
      return <AppProviders services={services}>{children}</AppProviders>;
    },
  });
  await act(async () => {});
}
