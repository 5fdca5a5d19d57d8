import dayjs from 'dayjs';

import type { MemoryRecord } from '@/features/memories/records/types';
import type { MemoryImage } from '@/features/memories/types';
import type { Services } from '@/lib/services/types';
import { normalizeTerm } from '@/shared/utils/normalizeTerm';

const MAX_SLUG_LENGTH = 40;
const SHORT_ID_LENGTH = 8;
const WORD_SEPARATOR_PATTERN = /[^\p{L}\p{M}\p{N}'’]+/u;

function createSlug(title: string): string {
  const words = title
    .split(WORD_SEPARATOR_PATTERN)
    .map((word) => normalizeTerm(word).replace(/[^a-z0-9]/g, ''));
  return words.filter(Boolean).join('-').slice(0, MAX_SLUG_LENGTH).replace(/-$/, '') || 'memory';
}

/** Listing a directory blocks the JavaScript thread, so memories are spread over groups. */
export function getGroupName({ fields, createdAt }: MemoryRecord): string {
  return fields.memoryDate.value?.slice(0, 4) ?? `added-${dayjs(createdAt).format('YYYY-MM')}`;
}

export function getMemoryDirectoryName({ id, fields }: MemoryRecord): string {
  return `${createSlug(fields.title.value)}-${id.slice(-SHORT_ID_LENGTH)}`;
}

export function getOriginalFileName({ id, role, original }: MemoryImage): string {
  return `${role}-${id.slice(-SHORT_ID_LENGTH)}-original.${original.extension}`;
}

export function getRenderedFileName({ id, role }: MemoryImage): string {
  return `${role}-${id.slice(-SHORT_ID_LENGTH)}.jpg`;
}

/** The random part keeps the name unused where names are hidden, or two devices write at once. */
export function createDocumentFileName(services: Services, kind: 'memory' | 'records'): string {
  const time = dayjs(services.getCurrentTime()).format('YYYY-MM-DD-HHmm');
  return `${kind}-${time}-${services.createId().slice(-SHORT_ID_LENGTH)}.json`;
}

export function isDocumentFileName(name: string): boolean {
  return /^(memory|records)-.*\.json$/i.test(name);
}

/** Numbers `fileName` until it differs from `usedNames`, ignoring case as USB drives do. */
export function getUnusedFileName(fileName: string, usedNames: string[]): string {
  const usedKeys = new Set(usedNames.map((name) => name.toLowerCase()));
  let candidate = fileName;
  for (let copyNumber = 2; usedKeys.has(candidate.toLowerCase()); copyNumber++) {
    candidate = fileName.replace(/\.\w+$/, `-${copyNumber}$&`);
  }
  return candidate;
}
