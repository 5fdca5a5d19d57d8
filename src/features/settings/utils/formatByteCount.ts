const UNITS = ['KB', 'MB', 'GB', 'TB'];

/** Uses decimal units, as the phones' own storage settings do. */
export function formatByteCount(byteCount: number): string {
  let value = byteCount / 1000;
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${UNITS[unitIndex]}`;
}
