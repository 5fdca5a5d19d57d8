import { createAppServices } from '@/appServices';
import { createServices } from '@/lib/services/createServices';
import { createDeviceAdapters } from '@/platform/createDeviceAdapters';
import { createDeviceBackupServices } from '@/platform/createDeviceBackupServices';
import { createDeviceSyncServices } from '@/platform/createDeviceSyncServices';
import { recognizer } from '@/platform/recognizer';
import { registerApp } from '@/registerApp';

registerApp(async () => {
  const services = await createServices(await createDeviceAdapters(recognizer));
  return createAppServices(services, {
    createSyncServices: createDeviceSyncServices,
    createBackupServices: createDeviceBackupServices,
  });
});
