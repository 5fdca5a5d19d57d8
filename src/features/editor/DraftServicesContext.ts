import { createRequiredContext } from '@/shared/utils/createRequiredContext';

import type { DraftServices } from './types';

export const [DraftServicesContext, useDraftServices] =
  createRequiredContext<DraftServices>('DraftServicesContext');
