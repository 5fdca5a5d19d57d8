import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { Services } from '@/lib/services/types';

import type { Label, PersonDirection } from '../types';

const RECENT_MEMORY_COUNT = 100;
const MAX_PERSON_COUNT = 8;

/** Lists the senders or recipients of the newest memories, latest first, without the example's. */
export async function listRecentPeople(
  services: Services,
  direction: PersonDirection,
): Promise<Label[]> {
  const people = await services.database.query<Label>(
    `SELECT people.id, name
     FROM (SELECT rowId, createdAt FROM memories WHERE hasPeople AND NOT isExample
           ORDER BY createdAt DESC, rowId DESC LIMIT ${RECENT_MEMORY_COUNT}) recent
     CROSS JOIN memoryPeople ON memoryRowId = recent.rowId AND direction = ?
     CROSS JOIN people ON people.id = personId
     ORDER BY recent.createdAt DESC, recent.rowId DESC, sortIndex`,
    [direction],
  );
  return uniqBy(people, ({ id }) => id).slice(0, MAX_PERSON_COUNT);
}
