import { compact } from 'es-toolkit';

import { commonStrings } from '@/shared/strings/common';

import type { MemorySummary } from '../types';
import { formatMemoryDate } from './memoryDate';

export function formatCaptionDate(memoryDate: string | null): string {
  return memoryDate ? formatMemoryDate(memoryDate, 'short') : commonStrings.dateUnknown;
}

/** Returns the line under a memory's title, such as "Birthday · 14 Jun 2024". */
export function formatMemoryCaption({ occasion, memoryDate }: MemorySummary): string {
  return compact([occasion?.name, formatCaptionDate(memoryDate)]).join(' · ');
}
