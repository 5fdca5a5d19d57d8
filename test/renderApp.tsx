import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/AppProviders';

import type { TestServices } from './createTestServices';
import type { OpenAlert } from './fakeAlerts';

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

/** Waits for an enabled button and presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Waits for a system alert and returns the oldest one that is open. */
export function findAlert({ alerts }: TestServices): Promise<OpenAlert> {
  return waitFor(() => {
    if (alerts.openAlerts.length === 0) throw new Error('openAlerts is empty; expected an alert');
    return alerts.openAlerts[0];
  });
}

export async function pressAlertButton(services: TestServices, label: string): Promise<void> {
  const alert = await findAlert(services);
  await act(async () => alert.pressButton(label));
}
