// The app's own files hold about a tenth of this at most. Tens of millions exhaust the heap.
const MAX_VALUE_COUNT = 1_000_000;

/** Estimates, without parsing `text`, whether JSON.parse could run out of memory. */
export function hasTooManyJsonValues(text: string): boolean {
  if (text.length <= MAX_VALUE_COUNT) return false;
  const valueStartPattern = /[,[{]/g;
  let valueCount = 0;
  while (valueCount <= MAX_VALUE_COUNT && valueStartPattern.test(text)) valueCount++;
  return valueCount > MAX_VALUE_COUNT;
}
