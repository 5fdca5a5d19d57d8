import type { Services } from '@/lib/services/types';

import type { ImageText } from '../types';

export function listImageTexts({ database }: Services, memoryId: string): Promise<ImageText[]> {
  return database.query<ImageText>(
    `SELECT role, recognizedText AS text FROM images
     WHERE memoryId = ? AND recognizedText != '' ORDER BY sortIndex, id`,
    [memoryId],
  );
}
