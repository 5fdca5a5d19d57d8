export const GROUP_SIZES = [1, 2, 3];

export interface Grouping {
  defaultSize: number;
  sizesByGroupIndex: Record<number, number>;
}

/** Splits `photos` into consecutive groups. The last group takes what remains. */
export function groupPhotos<Photo>(
  photos: Photo[],
  { defaultSize, sizesByGroupIndex }: Grouping,
): Photo[][] {
  const remainingPhotos = [...photos];
  const groups: Photo[][] = [];
  while (remainingPhotos.length > 0) {
    groups.push(remainingPhotos.splice(0, sizesByGroupIndex[groups.length] ?? defaultSize));
  }
  return groups;
}
