import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { TestServices } from '../createTestServices';
import type { OpenAlert } from '../fakeAlerts';

/** Waits for an enabled button and presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function pressControl(
  role: 'checkbox' | 'radio' | 'tab',
  name: string,
): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function typeText(label: string | RegExp, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function setSwitch(name: string, value: boolean): Promise<void> {
  fireEvent(await screen.findByRole('switch', { name }), 'valueChange', value);
}

export async function performAccessibilityAction(label: string, actionName: string): Promise<void> {
  fireEvent(await screen.findByLabelText(label), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

/** Lists the texts on screen that match `pattern`, in reading order. */
export function listVisibleTexts(pattern: RegExp): string[] {
  return screen.queryAllByText(pattern).map(({ props }) => props.children);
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
