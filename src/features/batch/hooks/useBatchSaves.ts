import { useState } from 'react';
import { useStore } from 'zustand';

import { useDraftServices } from '@/features/editor';

import { createSaveQueue, type BatchSaves } from '../services/createSaveQueue';

export function useBatchSaves(): BatchSaves {
  const services = useDraftServices();
  const [saveQueue] = useState(() => createSaveQueue(services));
  return useStore(saveQueue);
}
