import { z } from 'zod';

import { editedImageSchema, idSchema, imageRoleSchema } from '@/features/images/schema';

// A draft holds text as it was typed, so the limits of a saved memory do not apply here.
const draftContentSchema = z.object({
  details: z.object({
    title: z.string(),
    occasion: z.string().nullable(),
    memoryDate: z.string().nullable(),
    senders: z.array(z.string()),
    recipients: z.array(z.string()),
    tags: z.array(z.string()),
    notes: z.string(),
    treasured: z.boolean(),
  }),
  images: z.array(editedImageSchema.extend({ role: imageRoleSchema })),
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
