import { partition } from 'es-toolkit/array/partition';
import type { Href } from 'expo-router';

import type { BatchItem } from '../services/saveBatchItem';

export type BatchSource = 'camera' | 'library';

/** Review shows the memories with a blurred image first. */
export function getReviewRoute(items: BatchItem[], source: BatchSource): Href {
  const orderedItems = partition(items, ({ hasBlurredImage }) => hasBlurredImage).flat();
  const memoryIds = orderedItems.map(({ memoryId }) => memoryId).join(',');
  return { pathname: '/batch/review', params: { memoryIds, source } };
}
