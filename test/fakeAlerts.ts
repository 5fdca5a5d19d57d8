import type { Alerts } from '@/lib/services/alerts';

export interface OpenAlert {
  title: string;
  message?: string;
  buttonLabels: string[];
  pressButton(label: string): void;
}

export interface FakeAlerts extends Alerts {
  /** Oldest first. Pressing a button removes its alert. */
  openAlerts: OpenAlert[];
}

export function createFakeAlerts(): FakeAlerts {
  const openAlerts: OpenAlert[] = [];
  return {
    openAlerts,
    showAlert: ({ title, message, buttons }) =>
      new Promise((resolve) => {
        const buttonLabels = buttons.map(({ label }) => label);
        const alert: OpenAlert = {
          title,
          message,
          buttonLabels,
          pressButton(label) {
            const button = buttons[buttonLabels.indexOf(label)];
            if (!button) throw new Error(`label is "${label}"; expected one of: ${buttonLabels}`);
            openAlerts.splice(openAlerts.indexOf(alert), 1);
            resolve(button.value);
          },
        };
        openAlerts.push(alert);
      }),
  };
}
