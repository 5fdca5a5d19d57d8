import { createDeviceAdapters } from '@/platform/createDeviceAdapters';
import { createDeviceBackupServices } from '@/platform/createDeviceBackupServices';
import { registerApp } from '@/registerApp';
import { createFakeRecognizer } from '@test/fakeRecognizer';

import { createDevServices } from './createDevServices';

registerApp(async () =>
  createDevServices(await createDeviceAdapters(createFakeRecognizer()), createDeviceBackupServices),
);
