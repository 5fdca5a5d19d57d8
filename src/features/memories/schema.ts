import { z } from 'zod';

import { editedImageSchema, imageRoleSchema } from '@/features/images/schema';

export const MAX_IMAGE_COUNT = 20;
export const MAX_TITLE_LENGTH = 120;
export const MAX_NOTES_LENGTH = 5000;
export const MAX_NAME_LENGTHS = { person: 80, tag: 40, occasion: 80 };

/**
 * What the Details form holds. Labels are names; a write finds or creates their records. It has
 * no limits, because a draft keeps invalid input: `validateDetails` checks them.
 */
export const memoryDetailsSchema = z.object({
  title: z.string(),
  occasion: z.string().nullable(),
  memoryDate: z.string().nullable(),
  senders: z.array(z.string()),
  recipients: z.array(z.string()),
  tags: z.array(z.string()),
  notes: z.string(),
  treasured: z.boolean(),
});

export const EMPTY_DETAILS: z.infer<typeof memoryDetailsSchema> = {
  title: '',
  occasion: null,
  memoryDate: null,
  senders: [],
  recipients: [],
  tags: [],
  notes: '',
  treasured: false,
};

export const memoryImageSchema = editedImageSchema.extend({ role: imageRoleSchema });

/** A serialisable set of memories. Properties combine with AND, values of one array with OR. */
export const memoryQuerySchema = z
  .object({
    /** An empty array matches nothing. The other arrays are ignored when empty. */
    memoryIds: z.array(z.string()),
    treasured: z.boolean(),
    /** Added in the last 30 days. */
    recentlyAdded: z.boolean(),
    /** Has no date or no people. */
    needsDetails: z.boolean(),
    occasionIds: z.array(z.string()),
    tagIds: z.array(z.string()),
    personIds: z.array(z.string()),
    /** Restricts `personIds` to senders or recipients. */
    direction: z.enum(['sender', 'recipient']),
    /** A Timeline section: `YYYY`, `YYYY-MM`, or `YYYY-00` for the year-only memories. */
    period: z.string().regex(/^\d{4}(-\d{2})?$/),
    fromYear: z.int(),
    toYear: z.int(),
    /** Search text. With at least one term, results are ranked and `order` is ignored. */
    text: z.string(),
    /** Newest first, by `createdAt` (the default) or by Timeline position. */
    order: z.enum(['added', 'timeline']),
  })
  .partial();
