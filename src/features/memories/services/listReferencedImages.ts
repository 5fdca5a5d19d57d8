import type { ImageVersion } from '@/features/images/types';
import { NO_EDITS } from '@/features/images/utils/imageEdits';
import type { Services } from '@/lib/services/types';

import { listDeletedImageIds } from '../records/purgeDeletedFiles';
import { queryJson } from '../tables/sql';

type ImageRow = ImageVersion & { rowId: number };

// This runs at launch, so the first screen's queries can run between pages.
const PAGE_SIZE = 1000;

/** Lists every image whose files must stay, including deleted ones that are retained for sync. */
export async function listReferencedImages(services: Services): Promise<ImageVersion[]> {
  const images: ImageRow[] = [];
  let page: ImageRow[];
  do {
    [page] = await queryJson<ImageRow[]>(
      services.database,
      `SELECT json_group_array(json_object('rowId', rowId, 'id', id, 'edits', json(edits))) AS json
       FROM (SELECT rowid AS rowId, id, edits FROM images
             WHERE rowid > ? ORDER BY rowid LIMIT ${PAGE_SIZE})`,
      [images.at(-1)?.rowId ?? 0],
    );
    images.push(...page);
  } while (page.length === PAGE_SIZE);

  const retainedIds = await listDeletedImageIds(services, 'retained');
  return [...images, ...retainedIds.map((id) => ({ id, edits: NO_EDITS }))];
}
