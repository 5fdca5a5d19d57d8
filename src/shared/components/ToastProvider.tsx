import { useEffect, useMemo, useState, type ReactNode } from 'react';

import { ToastContext, type ToastControls } from '../hooks/useToast';
import { getErrorMessage } from '../utils/errors';
import type { LabeledAction } from './LabeledAction';
import { Toast } from './Toast';

const MESSAGE_TIMEOUT_MS = 5_000;
const ACTION_TIMEOUT_MS = 10_000;

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<{ message: string; action?: LabeledAction } | null>(null);

  // Callers list these functions as effect dependencies, so their identity must not change.
  const controls = useMemo<ToastControls>(
    () => ({
      showToast: (message, action) => setToast({ message, action }),
      showErrorToast: (error) => setToast({ message: getErrorMessage(error) }),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    const timeoutMs = toast.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS;
    const timer = setTimeout(() => setToast(null), timeoutMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={controls}>
      {children}
      {toast && <Toast {...toast} onHide={() => setToast(null)} />}
    </ToastContext>
  );
}
