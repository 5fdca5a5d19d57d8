import { createRequiredContext } from '@/shared/utils/createRequiredContext';

import type { SyncEngine } from './engine/types';

export const [SyncContext, useSyncEngine] = createRequiredContext<SyncEngine>('SyncContext');
