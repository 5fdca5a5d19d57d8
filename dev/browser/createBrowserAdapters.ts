import { Skia } from '@shopify/react-native-skia';
import { noop } from 'es-toolkit';

import { showMessage } from '@/lib/services/alerts';
import type { Adapters } from '@/lib/services/types';
import { commonAdapters } from '@/platform/commonAdapters';
import { systemPhotoPicker } from '@/platform/systemPhotoPicker';

import { getDevOption } from '../getDevOption';
import { createWorkerImageCodec } from './createWorkerImageCodec';
import { domAlerts } from './domAlerts';
import { openWorkerSqlConnection } from './openWorkerSqlConnection';
import { opfsFileStorage } from './opfsFileStorage';
import { tesseractRecognizer } from './tesseractRecognizer';

export function createBrowserAdapters(): Adapters {
  return {
    ...commonAdapters,
    sqlConnection: openWorkerSqlConnection(),
    files: opfsFileStorage,
    imageCodec:
      getDevOption('codec') === 'expo' ? commonAdapters.imageCodec : createWorkerImageCodec(),
    skia: Skia,
    photoLibrary: systemPhotoPicker,
    recognizer: tesseractRecognizer,
    alerts: domAlerts,
    openSystemSettings: () =>
      showMessage(domAlerts, 'System settings', 'On a phone, this opens the app’s permissions.'),
    setNativeAppearance: noop,
    keepScreenAwake: () => noop,
    runOnWorker: async (worklet, ...args) => worklet(...args),
  };
}
