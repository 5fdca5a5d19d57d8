import { compact } from 'es-toolkit';

import { commonStrings } from '@/shared/strings/common';

import type { MemorySummary } from '../types';
import { formatMemoryDate } from '../utils/memoryDate';

/** Returns the line under a memory's title, such as "Birthday · 14 Jun 2024". */
export function formatMemoryCaption({ occasion, memoryDate }: MemorySummary): string {
  const date = memoryDate ? formatMemoryDate(memoryDate, 'short') : commonStrings.dateUnknown;
  return compact([occasion?.name, date]).join(' · ');
}
