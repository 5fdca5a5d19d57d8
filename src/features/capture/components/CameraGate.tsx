import { useMutation } from '@tanstack/react-query';
import { useCameraPermissions } from 'expo-camera';
import CameraIcon from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect, type ReactNode } from 'react';

import { useServices } from '@/lib/services/ServicesContext';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { NavigationBar } from '@/shared/components/NavigationBar';
import { Screen } from '@/shared/components/Screen';
import { useGoBack } from '@/shared/hooks/useGoBack';
import { useIsAppActive } from '@/shared/hooks/useIsAppActive';
import { captureStrings } from '@/shared/strings/capture';
import { commonStrings } from '@/shared/strings/common';
import { editorStrings } from '@/shared/strings/editor';
import { ImmersiveThemeProvider } from '@/shared/theme/ImmersiveThemeProvider';

import type { Camera } from '../hooks/useCamera';

interface CameraGateProps {
  camera: Camera;
  onUseLibrary?: () => void;
  children: ReactNode;
}

/** Shows `children` when the camera can be used, and otherwise the reason and the next step. */
export function CameraGate({ camera, onUseLibrary, children }: CameraGateProps): ReactNode {
  const services = useServices();
  const goBack = useGoBack();
  const isAppActive = useIsAppActive();
  const [permission, requestPermission, readPermission] = useCameraPermissions({ get: false });
  const { mutate: openSettings } = useMutation({ mutationFn: () => services.openSystemSettings() });

  useEffect(() => {
    if (isAppActive) void readPermission();
  }, [isAppActive, readPermission]);

  // The request follows the read, because Android reports "denied" while its prompt is open.
  useEffect(() => {
    void requestPermission();
  }, [requestPermission]);

  if (!permission)
    return (
      <ImmersiveThemeProvider>
        <Screen>{null}</Screen>
      </ImmersiveThemeProvider>
    );
  if (permission.granted && !camera.hasMountError)
    return <ImmersiveThemeProvider>{children}</ImmersiveThemeProvider>;

  const { action, ...explanation } = {
    undetermined: {
      icon: CameraIcon,
      ...captureStrings.asking,
      action: { label: captureStrings.allowCamera, onPress: requestPermission },
    },
    denied: {
      icon: CameraOff,
      ...captureStrings.denied,
      action: { label: commonStrings.openSettings, onPress: () => openSettings() },
    },
    granted: {
      icon: CameraOff,
      ...captureStrings.unavailable,
      action: { label: commonStrings.retry, onPress: () => camera.setHasMountError(false) },
    },
  }[permission.status];

  return (
    <Screen>
      <NavigationBar onClose={goBack} />
      <EmptyState {...explanation}>
        <Button {...action} />
        {onUseLibrary && (
          <Button label={editorStrings.source.library} variant="secondary" onPress={onUseLibrary} />
        )}
      </EmptyState>
    </Screen>
  );
}
