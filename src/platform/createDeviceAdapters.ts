import { Skia } from '@shopify/react-native-skia';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { Appearance, Platform } from 'react-native';
import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';

import type { PhotoLibrary } from '@/lib/services/photoLibrary';
import type { Adapters, Recognizer } from '@/lib/services/types';

import { alerts } from './alerts';
import { commonAdapters } from './commonAdapters';
import { fileStorage } from './fileStorage';
import { openSqlConnection } from './openSqlConnection';
import { systemPhotoPicker } from './systemPhotoPicker';

// Android holds no photo permission and does not link expo-media-library, which throws at import.
async function loadPhotoLibrary(): Promise<PhotoLibrary> {
  if (Platform.OS === 'ios') return (await import('./iosPhotoLibrary')).iosPhotoLibrary;
  return systemPhotoPicker;
}

function keepScreenAwake(): () => void {
  const tag = randomUUID();
  const activation = activateKeepAwakeAsync(tag);
  return () => void activation.then(() => deactivateKeepAwake(tag));
}

/** `recognizer` is a parameter because its native module throws at import in Expo Go. */
export async function createDeviceAdapters(recognizer: Recognizer): Promise<Adapters> {
  const workerRuntime = createWorkletRuntime({ name: 'image-processing' });
  return {
    ...commonAdapters,
    sqlConnection: await openSqlConnection(),
    files: fileStorage,
    skia: Skia,
    photoLibrary: await loadPhotoLibrary(),
    recognizer,
    alerts,
    openSystemSettings: openSettings,
    setNativeAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    keepScreenAwake,
    runOnWorker: (worklet, ...args) => runOnRuntimeAsync(workerRuntime, worklet, ...args),
  };
}
