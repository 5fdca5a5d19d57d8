import { z } from 'zod';

export const MAX_ADJUSTMENT = 100;

/** In the order in which recognised text is joined. */
export const IMAGE_ROLES = ['front', 'inside', 'back', 'extra'] as const;

/** Ids form file names, so only lower-case UUID text is accepted. */
export const idSchema = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

export const imageRoleSchema = z.enum(IMAGE_ROLES);

const fractionSchema = z.number().min(0).max(1);
const adjustmentSchema = z.int().min(-MAX_ADJUSTMENT).max(MAX_ADJUSTMENT);
const pointSchema = z.object({ x: fractionSchema, y: fractionSchema });

/** `crop` and `corners` are fractions of the upright original. Corners run clockwise from top left. */
export const imageEditsSchema = z
  .object({
    crop: z
      .object({ x: fractionSchema, y: fractionSchema, w: fractionSchema, h: fractionSchema })
      .nullable(),
    corners: z.tuple([pointSchema, pointSchema, pointSchema, pointSchema]).nullable(),
    rotation: z.literal([0, 90, 180, 270]),
    brightness: adjustmentSchema,
    contrast: adjustmentSchema,
    warmth: adjustmentSchema,
  })
  .refine(
    ({ crop, corners }) => !(crop && corners),
    'crop and corners are both set; expected at most one',
  );

/** Describes the original file, which never changes. `width` and `height` are upright. */
export const originalFileSchema = z.object({
  extension: z.string().regex(/^[a-z0-9]{3,4}$/),
  byteCount: z.int().positive(),
  md5: z.string().regex(/^[0-9a-f]{32}$/),
  width: z.int().positive(),
  height: z.int().positive(),
});

/** Everything that is needed to find, render and show an image. */
export const editedImageSchema = z.object({
  id: idSchema,
  original: originalFileSchema,
  edits: imageEditsSchema,
});
