import { z } from 'zod';

import type { SyncServices } from '@/features/sync/types';
import type { Services } from '@/lib/services/types';

import { createFakeSyncServices } from './createFakeSyncServices';
import { createFakeCloud, FAKE_CLOUD_BEHAVIORS } from './fakeSyncStore';
import { getDevOption } from './getDevOption';

export function createDevSyncServices(services: Services): SyncServices {
  const behavior = z.enum(FAKE_CLOUD_BEHAVIORS).default('signedOut').parse(getDevOption('cloud'));
  return createFakeSyncServices(services, createFakeCloud(behavior));
}
