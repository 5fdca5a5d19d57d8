import { useEffect, useRef, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';

interface SheetProps extends SheetPanelProps {
  /**
   * Called once the sheet has left the screen. Open an alert, picker, route or second sheet from
   * here: iOS drops a presentation that starts while a modal is being dismissed.
   */
  onDismissed?: () => void;
}

/** A bottom sheet, or a centred card on tablets. `children` mount each time that it opens. */
export function Sheet({ onDismissed, ...panelProps }: SheetProps): ReactNode {
  const { visible, onClose } = panelProps;
  const wasVisible = useRef(visible);

  // Android removes a Modal at once and never calls its onDismiss.
  useEffect(() => {
    const isDismissed = wasVisible.current && !visible;
    wasVisible.current = visible;
    if (isDismissed && Platform.OS === 'android') onDismissed?.();
  }, [visible, onDismissed]);

  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
      onDismiss={onDismissed}
    >
      <GestureHandlerRootView>
        <SheetPanel {...panelProps} />
      </GestureHandlerRootView>
    </Modal>
  );
}
