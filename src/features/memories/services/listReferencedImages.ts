import type { EditedImage } from '@/features/images/types';
import { NO_EDITS } from '@/features/images/utils/imageEdits';
import type { Services } from '@/lib/services/types';

import { listDeletedImageIds } from '../records/purgeDeletedFiles';
import { queryJson } from '../tables/sql';

type ReferencedImage = Pick<EditedImage, 'id' | 'edits'>;

// This runs at launch, so the first screen's queries get a turn between pages.
const PAGE_SIZE = 1000;

/** Lists every image whose files must stay, including deleted ones that are retained for sync. */
export async function listReferencedImages(services: Services): Promise<ReferencedImage[]> {
  const images: ReferencedImage[] = [];
  let page: ReferencedImage[];
  do {
    [page] = await queryJson<ReferencedImage[]>(
      services.database,
      `SELECT json_group_array(json_object('id', id, 'edits', json(edits))) AS json
       FROM (SELECT id, edits FROM images WHERE id > ? ORDER BY id LIMIT ${PAGE_SIZE})`,
      [images.at(-1)?.id ?? ''],
    );
    images.push(...page);
  } while (page.length === PAGE_SIZE);

  const retainedIds = await listDeletedImageIds(services, 'retained');
  return images.concat(retainedIds.map((id) => ({ id, edits: NO_EDITS })));
}
