/** Counts code points, so that an emoji outside the basic plane is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
