import { z } from 'zod';

import { idSchema, imageRoleSchema, originalFileSchema } from '@/features/images/schema';
import {
  labelRecordSchema,
  memoryRecordSchema,
  tombstoneSchema,
} from '@/features/memories/records/schema';
import { isValidMemoryDate } from '@/features/memories/utils/memoryDate';

export const FORMAT_HEADER = { format: 'keepsake-archive-backup', formatVersion: 1 } as const;
export const MAX_JSON_MEGABYTES = 64;

export const ROOT_DIRECTORY_NAME = 'Keepsake Archive';
export const MARKER_FILE_NAME = 'keepsake-archive.json';
export const INDEX_FILE_NAME = 'index.html';
export const RECORDS_DIRECTORY_NAME = 'records';

export const headerSchema = z.object({
  format: z.literal(FORMAT_HEADER.format),
  formatVersion: z.int().positive(),
});

export const backupFileSchema = z.object({
  fileName: z.string().min(1),
  ...originalFileSchema.pick({ byteCount: true, md5: true }).shape,
});

/** Identifies the top directory of a backup. */
const markerDocumentSchema = headerSchema.extend({ kind: z.literal('marker') });

/** `details` repeats `record` for people and for index.html. Restore reads `record`. */
export const memoryDocumentSchema = headerSchema.extend({
  kind: z.literal('memory'),
  details: z.object({
    title: z.string(),
    memoryDate: z.string().refine(isValidMemoryDate).nullable(),
    occasion: z.string().nullable(),
    senders: z.array(z.string()),
    recipients: z.array(z.string()),
    tags: z.array(z.string()),
    notes: z.string(),
    treasured: z.boolean(),
    recognizedText: z.string(),
  }),
  relativePath: z.string().min(1),
  images: z.array(
    z.object({
      id: idSchema,
      role: imageRoleSchema,
      original: backupFileSchema,
      rendered: backupFileSchema.nullable(),
    }),
  ),
  record: memoryRecordSchema,
  labels: z.array(labelRecordSchema),
});

/** The records that have no directory of their own. */
export const recordsDocumentSchema = headerSchema.extend({
  kind: z.literal('records'),
  records: z.array(z.union([labelRecordSchema, tombstoneSchema])),
});

export const backupDocumentSchema = z.discriminatedUnion('kind', [
  markerDocumentSchema,
  memoryDocumentSchema,
  recordsDocumentSchema,
]);
