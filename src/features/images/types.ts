import type { z } from 'zod';

import type {
  editedImageSchema,
  imageEditsSchema,
  imageRoleSchema,
  originalFileSchema,
} from './schema';

export type ImageRole = z.infer<typeof imageRoleSchema>;
export type ImageEdits = z.infer<typeof imageEditsSchema>;
export type OriginalFile = z.infer<typeof originalFileSchema>;
export type EditedImage = z.infer<typeof editedImageSchema>;
export type Crop = NonNullable<ImageEdits['crop']>;
export type Corners = NonNullable<ImageEdits['corners']>;
export type Point = Corners[number];
export type Rotation = ImageEdits['rotation'];
export type Adjustments = Pick<ImageEdits, 'brightness' | 'contrast' | 'warmth'>;

/** Identifies the copies of an image: they are named by its id and its edits. */
export type ImageVersion = Pick<EditedImage, 'id' | 'edits'>;

/** The JPEG copies that are made from an original. A preview is what Edit Images draws. */
export type ImageResolution = 'thumbnail' | 'preview' | 'rendered';

export interface DisplayedImage extends EditedImage {
  /** False while the original has not arrived from the cloud. */
  hasOriginal?: boolean;
}

/** Four bytes a pixel, row by row. */
export interface RgbaImage {
  data: Uint8Array;
  width: number;
  height: number;
}
