import pLimit from 'p-limit';

import type { FileStorage, StoredPath } from '@/lib/services/fileStorage';
import type { Services } from '@/lib/services/types';

import type { ImageResolution } from '../types';

type SerialQueue = ReturnType<typeof pLimit>;

interface ImageQueues {
  /** One per resolution, so that a thumbnail never waits behind a run of full-size renders. */
  enqueueCopy: Record<ImageResolution, SerialQueue>;
  /** Keeps at most one full-size bitmap in memory. */
  enqueueLargeBitmap: SerialQueue;
  enqueueSmallBitmap: SerialQueue;
  /** Orders moves into `documents/` after orphan removal, which would delete the new files. */
  enqueueDocumentChange: SerialQueue;
  activeTemporaryPaths: Set<StoredPath>;
}

const queuesByStorage = new WeakMap<FileStorage, ImageQueues>();

export function getImageQueues({ files }: Services): ImageQueues {
  const queues = queuesByStorage.get(files) ?? {
    enqueueCopy: { thumbnail: pLimit(1), preview: pLimit(1), rendered: pLimit(1) },
    enqueueLargeBitmap: pLimit(1),
    enqueueSmallBitmap: pLimit(1),
    enqueueDocumentChange: pLimit(1),
    activeTemporaryPaths: new Set(),
  };
  queuesByStorage.set(files, queues);
  return queues;
}
