import { useMutation } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function/noop';
import type { CameraView } from 'expo-camera';
import { useState } from 'react';

import { useServices } from '@/lib/services/ServicesContext';
import { useExclusiveMutate } from '@/shared/hooks/useExclusiveMutate';
import { playLightHaptic } from '@/shared/utils/haptics';

import { takePicture } from '../utils/takePicture';

export interface Camera {
  isReady: boolean;
  isCapturing: boolean;
  /** Why the last capture failed. The viewfinder shows it. */
  captureError: Error | null;
  hasMountError: boolean;
  isTorchOn: boolean;
  /** Takes the view once it can capture, and null when it unmounts. */
  setReadyView: (view: CameraView | null) => void;
  setHasMountError: (hasMountError: boolean) => void;
  toggleTorch: () => void;
  captureImage: () => void;
}

/** Runs one capture at a time. `onStored` follows a successful `storeImage` while the screen is open. */
export function useCamera(
  storeImage: (uri: string) => Promise<unknown>,
  onStored: () => void,
): Camera {
  const { files } = useServices();
  const [readyView, setReadyView] = useState<CameraView | null>(null);
  const [hasMountError, setHasMountError] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const capture = useMutation({
    mutationFn: async (view: CameraView) => storeImage(await takePicture(view, files)),
    onMutate: playLightHaptic,
    onError: noop,
  });
  const startCapture = useExclusiveMutate(capture, onStored);

  return {
    isReady: readyView !== null,
    isCapturing: capture.isPending,
    captureError: capture.error,
    hasMountError,
    isTorchOn,
    setReadyView,
    setHasMountError,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    captureImage() {
      if (readyView) startCapture(readyView);
    },
  };
}
