// Replaces expo-camera in Jest.
import { useCallback, useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';

/** A test sets these before it opens the camera. */
export const fakeCamera = {
  permissionStatus: 'granted',
  isAvailable: true,
  takePicture: async (): Promise<{ uri?: string }> => ({}),
};

export function useCameraPermissions() {
  const [status, setStatus] = useState(fakeCamera.permissionStatus);
  const readStatus = useCallback(async () => setStatus(fakeCamera.permissionStatus), []);
  return [{ status, granted: status === 'granted' }, readStatus, readStatus];
}

export function CameraView({ ref, onCameraReady, onMountError }) {
  const reportMount = useEffectEvent(() =>
    fakeCamera.isAvailable ? onCameraReady() : onMountError(),
  );

  useImperativeHandle(ref, () => ({ takePictureAsync: () => fakeCamera.takePicture() }), []);
  useEffect(() => reportMount(), []);

  return null;
}
