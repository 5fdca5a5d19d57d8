import { listLabels } from '@/features/memories/services/listLabels';
import { IMAGE_JSON } from '@/features/memories/tables/memoryQueries';
import { queryJson } from '@/features/memories/tables/sql';
import type { LabelSummary, SavedImage } from '@/features/memories/types';
import type { Page } from '@/lib/query/usePagedArchiveQuery';
import type { Services } from '@/lib/services/types';

import type { PersonSummary } from '../types';

const PAGE_SIZE = 30;
const MAX_COVER_COUNT = 3;

function readCovers(services: Services, personIds: string[]): Promise<SavedImage[][]> {
  return queryJson<SavedImage[]>(
    services.database,
    `SELECT (
       SELECT json_group_array(${IMAGE_JSON})
       FROM (SELECT DISTINCT createdAt, memoryRowId FROM memoryPeople WHERE personId = list.value
             ORDER BY createdAt DESC, memoryRowId DESC LIMIT ${MAX_COVER_COUNT})
       CROSS JOIN memories ON memories.rowId = memoryRowId
       CROSS JOIN images ON images.id = coverImageId
     ) AS json
     FROM json_each(?) list ORDER BY list.key`,
    [JSON.stringify(personIds)],
  );
}

/**
 * Reads a page of the people that match `filterText`, alphabetically. SQLite cannot sort by locale,
 * so the first page sorts every name, and the cursor holds the people that remain.
 */
export async function listPeople(
  services: Services,
  filterText: string,
  cursor: LabelSummary[] | null,
): Promise<Page<PersonSummary, LabelSummary[]>> {
  const remaining = cursor ?? (await listLabels(services, 'person', filterText));
  const people = remaining.slice(0, PAGE_SIZE);
  const covers = await readCovers(
    services,
    people.map(({ id }) => id),
  );
  return {
    items: people.map((person, index) => ({ ...person, covers: covers[index] })),
    nextCursor: remaining.length > PAGE_SIZE ? remaining.slice(PAGE_SIZE) : null,
  };
}
