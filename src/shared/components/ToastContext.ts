import { createContext } from 'react';

import type { LabelledAction } from './LabelledAction';

export interface ToastControls {
  /** Shows `message` for a few seconds, replacing the current toast. */
  showToast: (message: string, action?: LabelledAction) => void;
  /** Shows the user-facing message of `error`; fits a mutation's `onError`. */
  showErrorToast: (error: unknown) => void;
}

export const ToastContext = createContext<ToastControls | null>(null);
