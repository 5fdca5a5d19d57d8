import { attempt } from 'es-toolkit/util/attempt';
import { z } from 'zod';

import { backupStrings } from '@/shared/strings/backup';
import { UserFacingError } from '@/shared/utils/errors';
import { hasTooManyJsonValues } from '@/shared/utils/hasTooManyJsonValues';

import { backupDocumentSchema, FORMAT_HEADER, headerSchema } from '../schema';
import type { BackupDocument } from '../types';

const BYTE_ORDER_MARK_PATTERN = /^\uFEFF/;
// An absolute path, a drive letter or a `..` segment.
const ESCAPING_PATH_PATTERN = /^[/\\]|^[a-z]+:[/\\]|(^|[/\\])\.\.([/\\]|$)/i;
const PATH_KEY_PATTERN = /^(id|extension|fileName|relativePath)$|Ids?$/;
// The deepest id is `record.fields.tagIds.value[0]`.
const MAX_ID_DEPTH = 5;

function hasEscapingPath(value: unknown, isPath = false, depth = 0): boolean {
  if (typeof value === 'string') return isPath && ESCAPING_PATH_PATTERN.test(value);
  if (typeof value !== 'object' || value === null || depth === MAX_ID_DEPTH) return false;
  if (Array.isArray(value)) return value.some((item) => hasEscapingPath(item, isPath, depth + 1));
  // Keys are tested too, because `record.images` is keyed by id.
  return Object.entries(value).some(
    ([key, child]) =>
      ESCAPING_PATH_PATTERN.test(key) ||
      hasEscapingPath(child, isPath || PATH_KEY_PATTERN.test(key), depth + 1),
  );
}

/**
 * Returns null when `text` is not a valid document. Throws when it makes the whole backup
 * unusable: a newer `formatVersion`, or an id or path that leaves its directory.
 */
export function parseDocument(text: string, directoryName: string): BackupDocument | null {
  if (hasTooManyJsonValues(text)) return null;
  const [, value] = attempt((): unknown => JSON.parse(text.replace(BYTE_ORDER_MARK_PATTERN, '')));
  const header = headerSchema.safeParse(value);
  if (!header.success) return null;

  if (header.data.formatVersion > FORMAT_HEADER.formatVersion) {
    throw new UserFacingError(
      `formatVersion is ${header.data.formatVersion}; expected at most ${FORMAT_HEADER.formatVersion}`,
      backupStrings.errors.newerFormat,
    );
  }
  if (hasEscapingPath(value)) {
    throw new UserFacingError(
      `A document in "${directoryName}" has an id or path outside its directory`,
      backupStrings.errors.formatUnsafePath(directoryName),
    );
  }
  // `validate` stops at the first issue; `parse` alone would collect millions from a large file.
  return z.validate(backupDocumentSchema, value) ? backupDocumentSchema.parse(value) : null;
}

export function serializeDocument(document: BackupDocument): string {
  return `${JSON.stringify(document, null, 2)}\n`;
}
