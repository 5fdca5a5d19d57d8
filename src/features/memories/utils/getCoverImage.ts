import type { ImageRole } from '@/features/images/types';

/** Returns the first front, otherwise the first image, or null when there are no images. */
export function getCoverImage<Image extends { role: ImageRole }>(images: Image[]): Image | null {
  return images.find(({ role }) => role === 'front') ?? images.at(0) ?? null;
}
