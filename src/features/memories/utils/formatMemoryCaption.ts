import { compact } from 'es-toolkit/array/compact';

import type { MemorySummary } from '../types';
import { formatMemoryDate } from './memoryDate';

/** Returns the line under a memory's title, such as "Birthday · 14 Jun 2024". */
export function formatMemoryCaption({ occasion, memoryDate }: MemorySummary): string {
  return compact([occasion?.name, formatMemoryDate(memoryDate, 'short')]).join(' · ');
}
