import type { Services } from '@/lib/services/types';

import { buildJsonBoolean, IMAGE_JSON, SUMMARY_PROPERTIES } from '../tables/memoryQueries';
import { queryJson } from '../tables/sql';
import type { Memory } from '../types';

function buildLabelList(source: string): string {
  return `json((
    SELECT json_group_array(json_object('id', label.id, 'name', name) ORDER BY sortIndex)
    FROM ${source} WHERE memoryRowId = memories.rowId))`;
}

const PEOPLE = 'memoryPeople JOIN people label ON label.id = personId';

const MEMORY_STATEMENT = `
  SELECT json_object(
    ${SUMMARY_PROPERTIES},
    'senders', ${buildLabelList(`${PEOPLE} AND direction = 'sender'`)},
    'recipients', ${buildLabelList(`${PEOPLE} AND direction = 'recipient'`)},
    'tags', ${buildLabelList('memoryTags JOIN tags label ON label.id = tagId')},
    'images', json((
      SELECT json_group_array(${IMAGE_JSON} ORDER BY sortIndex, images.id)
      FROM images WHERE memoryId = memories.id)),
    'ocrStatus', (
      SELECT CASE
        WHEN count(*) = 0 THEN 'none'
        WHEN sum(ocrStatus = 'pending') THEN 'pending'
        WHEN sum(ocrStatus = 'failed') THEN 'failed'
        ELSE 'done' END
      FROM images WHERE memoryId = memories.id),
    'syncState', (SELECT syncState FROM records WHERE records.id = memories.id),
    'notes', notes,
    'recognizedText', recognizedText,
    'isTextEdited', ${buildJsonBoolean('isTextEdited')}
  ) AS json
  FROM memories WHERE id = ?`;

/** Returns null when the memory is deleted or unknown. */
export async function getMemory(services: Services, id: string): Promise<Memory | null> {
  return (await queryJson<Memory>(services.database, MEMORY_STATEMENT, [id])).at(0) ?? null;
}
