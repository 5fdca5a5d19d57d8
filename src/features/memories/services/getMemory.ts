import type { Services } from '@/lib/services/types';

import { MEMORY_PROPERTIES } from '../tables/memoryQueries';
import { queryJson } from '../tables/sql';
import type { Memory } from '../types';

const MEMORY_STATEMENT = `SELECT json_object(${MEMORY_PROPERTIES}) AS json FROM memories WHERE id = ?`;

/** Returns null when the memory is deleted or unknown. */
export async function getMemory(services: Services, id: string): Promise<Memory | null> {
  return (await queryJson<Memory>(services.database, MEMORY_STATEMENT, [id])).at(0) ?? null;
}
