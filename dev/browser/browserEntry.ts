import { registerApp } from '@/registerApp';

import { createDevServices } from '../createDevServices';
import { createBrowserAdapters } from './createBrowserAdapters';
import { createBrowserBackupServices } from './createBrowserBackupServices';

registerApp(() => createDevServices(createBrowserAdapters(), createBrowserBackupServices));
