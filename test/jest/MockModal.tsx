import { useEffect, useRef, type ReactNode } from 'react';
import { View, type ModalProps } from 'react-native';

/** Replaces the Jest preset's Modal mock, which never calls `onDismiss` as iOS does. */
export function MockModal({ visible = true, onDismiss, ...props }: ModalProps): ReactNode {
  const wasVisible = useRef(visible);

  useEffect(() => {
    const isDismissed = wasVisible.current && !visible;
    wasVisible.current = visible;
    if (isDismissed) onDismiss?.();
  }, [visible, onDismiss]);

  return visible ? <View {...props} /> : null;
}
