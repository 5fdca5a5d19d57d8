import { z } from 'zod';

import { idSchema } from '@/features/images/schema';
import { memoryDetailsSchema, memoryImageSchema } from '@/features/memories/schema';

/** The details that are chosen in a picker, in display order. */
export const PICKER_FIELDS = ['senders', 'recipients', 'occasion', 'memoryDate', 'tags'] as const;

const draftContentSchema = z.object({
  details: memoryDetailsSchema,
  images: z.array(memoryImageSchema),
});

export const draftSchema = z.object({
  /** The id of the memory that Save creates or updates. */
  id: idSchema,
  content: draftContentSchema,
  /** The saved content that an edit started from; null for a new memory. */
  before: draftContentSchema.nullable(),
  isExample: z.boolean(),
  updatedAt: z.number(),
});

export const draftStateSchema = z.object({
  draftsById: z.record(idSchema, draftSchema),
  /** The draft that is waiting for the system photo picker. */
  pickerDraftId: idSchema.nullable(),
});
