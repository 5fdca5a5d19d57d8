import { createAppServices, type AppServices, type FeatureAdapters } from '@/appServices';
import { createServices } from '@/lib/services/createServices';
import type { Adapters } from '@/lib/services/types';

import { createDevSyncServices } from './createDevSyncServices';
import { getDevOption } from './getDevOption';
import { getSampleUri } from './sampleAssets';
import { loadArchiveScenario } from './sampleData/loadArchiveScenario';
import { serveSharedSampleFiles } from './sampleData/sharedSampleFiles';
import {
  applyDatabaseOption,
  applyDiskOption,
  applyPhotoAccessOption,
  applyRecognitionOption,
} from './scenarios';

export async function createDevServices(
  adapters: Adapters,
  createBackupServices: FeatureAdapters['createBackupServices'],
): Promise<AppServices> {
  const services = await createServices({
    ...adapters,
    files: serveSharedSampleFiles(adapters.files),
  });
  const archiveOption = getDevOption('archive');
  if (archiveOption) await loadArchiveScenario(services, archiveOption, getSampleUri);

  return createAppServices(
    {
      ...services,
      files: applyDiskOption(services.files),
      database: applyDatabaseOption(services.database),
      recognizer: applyRecognitionOption(services.recognizer),
      photoLibrary: await applyPhotoAccessOption(services.photoLibrary),
    },
    { createSyncServices: createDevSyncServices, createBackupServices },
  );
}
