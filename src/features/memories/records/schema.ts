import { z } from 'zod';

import {
  idSchema,
  imageEditsSchema,
  imageRoleSchema,
  originalFileSchema,
} from '@/features/images/schema';

import { isValidMemoryDate } from '../utils/memoryDate';

const timestampSchema = z.int().nonnegative();
// The Timeline sorts creation dates as text, which needs a four-digit year.
const creationTimeSchema = timestampSchema.max(Date.UTC(9999, 0));

/** A field's value and the time of its last change. Merging keeps the later one. */
export function createFieldSchema<Value>(
  valueSchema: z.ZodType<Value>,
): z.ZodType<{ value: Value; updatedAt: number }> {
  return z.object({ value: valueSchema, updatedAt: timestampSchema });
}

/** A label is a person, a tag or an occasion. */
export const labelKindSchema = z.enum(['person', 'tag', 'occasion']);

export const imageRecordSchema = z.object({
  createdAt: creationTimeSchema,
  original: originalFileSchema,
  fields: z.object({
    role: createFieldSchema(imageRoleSchema),
    sortIndex: createFieldSchema(z.int().nonnegative()),
    edits: createFieldSchema(imageEditsSchema),
    /** Null until a device has recognised the image. */
    recognizedText: createFieldSchema(z.string().nullable()),
  }),
});

export const imageTombstoneSchema = z.object({ deletedAt: timestampSchema });

export const memoryRecordSchema = z.object({
  kind: z.literal('memory'),
  id: idSchema,
  createdAt: creationTimeSchema,
  fields: z.object({
    title: createFieldSchema(z.string().min(1)),
    occasionId: createFieldSchema(idSchema.nullable()),
    /** `YYYY`, `YYYY-MM` or `YYYY-MM-DD`; the length gives the precision. */
    memoryDate: createFieldSchema(z.string().refine(isValidMemoryDate).nullable()),
    senderIds: createFieldSchema(z.array(idSchema)),
    recipientIds: createFieldSchema(z.array(idSchema)),
    tagIds: createFieldSchema(z.array(idSchema)),
    notes: createFieldSchema(z.string()),
    treasured: createFieldSchema(z.boolean()),
    /** The user's correction of the recognised text, which takes precedence over it. */
    editedText: createFieldSchema(z.string().nullable()),
  }),
  images: z.record(idSchema, z.union([imageRecordSchema, imageTombstoneSchema])),
});

export const labelRecordSchema = z.object({
  kind: labelKindSchema,
  id: idSchema,
  createdAt: creationTimeSchema,
  fields: z.object({
    name: createFieldSchema(z.string().min(1)),
    mergedIntoId: createFieldSchema(idSchema.nullable()),
  }),
});

export const tombstoneSchema = z.object({
  kind: z.enum(['memory', ...labelKindSchema.options]),
  id: idSchema,
  deletedAt: timestampSchema,
});

/** The unit that sync and backup exchange. */
export const archiveRecordSchema = z.union([
  memoryRecordSchema,
  labelRecordSchema,
  tombstoneSchema,
]);
