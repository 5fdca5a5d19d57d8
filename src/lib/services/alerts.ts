import { commonStrings } from '@/shared/strings/common';
import { errorStrings } from '@/shared/strings/errors';
import { getErrorMessage } from '@/shared/utils/errors';

export interface AlertButton<Value> {
  label: string;
  value: Value;
  style?: 'cancel' | 'destructive';
}

export interface AlertRequest<Value> {
  title: string;
  message?: string;
  /** Android shows at most three buttons. */
  buttons: AlertButton<Value>[];
}

export interface Alerts {
  /** Resolves with the pressed button's value, or null when the alert is dismissed. */
  showAlert<const Value>(request: AlertRequest<Value>): Promise<Value | null>;
}

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

export async function confirmAction(
  alerts: Alerts,
  { title, message, confirmLabel, isDestructive }: Confirmation,
): Promise<boolean> {
  const isConfirmed = await alerts.showAlert<boolean>({
    title,
    message,
    buttons: [
      { label: commonStrings.cancel, value: false, style: 'cancel' },
      { label: confirmLabel, value: true, style: isDestructive ? 'destructive' : undefined },
    ],
  });
  return isConfirmed ?? false;
}

export async function showMessage(alerts: Alerts, title: string, message?: string): Promise<void> {
  await alerts.showAlert({ title, message, buttons: [{ label: errorStrings.ok, value: null }] });
}

export function showError(alerts: Alerts, error: unknown): Promise<void> {
  return showMessage(alerts, errorStrings.title, getErrorMessage(error));
}
