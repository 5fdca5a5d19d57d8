import type { Services } from '@/lib/services/types';

export interface RecognitionProgress {
  imageCount: number;
  /** Excludes images whose original has not arrived. */
  pendingCount: number;
  failedCount: number;
}

export async function getRecognitionProgress({ database }: Services): Promise<RecognitionProgress> {
  const [progress] = await database.query<RecognitionProgress>(
    `SELECT
       (SELECT count(*) FROM images) AS imageCount,
       (SELECT count(*) FROM images INDEXED BY recognitionQueue
        WHERE ocrStatus = 'pending' AND hasOriginal) AS pendingCount,
       (SELECT count(*) FROM images WHERE ocrStatus = 'failed') AS failedCount`,
  );
  return progress;
}
