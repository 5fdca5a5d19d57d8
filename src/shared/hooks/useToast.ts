import { use } from 'react';

import { ToastContext, type ToastControls } from '../components/ToastContext';

export function useToast(): ToastControls {
  const controls = use(ToastContext);
  if (!controls) throw new Error('useToast was called outside ToastProvider');
  return controls;
}
