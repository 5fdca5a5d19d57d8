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
  /** Keeps a move into `documents/` from racing with orphan removal for the same path. */
  enqueueDocumentChange: SerialQueue;
  /** The files written since orphan removal started, which no row or draft may refer to yet. */
  committedPaths: Set<StoredPath>;
  activeTemporaryPaths: Set<StoredPath>;
}

const queuesByStorage = new WeakMap<FileStorage, ImageQueues>();

export function getImageQueues({ files }: Services): ImageQueues {
  const queues = queuesByStorage.get(files) ?? {
    enqueueCopy: { thumbnail: pLimit(1), preview: pLimit(1), rendered: pLimit(1) },
    enqueueLargeBitmap: pLimit(1),
    enqueueSmallBitmap: pLimit(1),
    enqueueDocumentChange: pLimit(1),
    committedPaths: new Set(),
    activeTemporaryPaths: new Set(),
  };
  queuesByStorage.set(files, queues);
  return queues;
}
