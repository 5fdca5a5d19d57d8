import type { LabeledAction } from '../components/LabeledAction';
import { createRequiredContext } from '../utils/createRequiredContext';

export interface ToastControls {
  /** Shows `message` for a few seconds, replacing the current toast. */
  showToast: (message: string, action?: LabeledAction) => void;
  /** Shows the user-facing message of `error`; fits a mutation's `onError`. */
  showErrorToast: (error: unknown) => void;
}

export const [ToastContext, useToast] = createRequiredContext<ToastControls>('ToastContext');
