import { SyncError } from '../SyncError';

const MAX_TEXT_BYTE_COUNT = 64 * 1024 * 1024;
const TEMPORARY_SUFFIX_PATTERN = /\.[0-9a-f-]{36}\.tmp$/;

/** Text files are held in memory, so their size is checked before they are read or written. */
export function assertTextSize(byteCount: number): void {
  if (byteCount <= MAX_TEXT_BYTE_COUNT) return;
  throw new SyncError(
    'corruptSnapshot',
    `byteCount is ${byteCount}; expected at most ${MAX_TEXT_BYTE_COUNT}`,
  );
}

export function getTemporaryPath(path: string, uniqueId: string): string {
  return `${path}.${uniqueId}.tmp`;
}

export function isTemporaryName(name: string): boolean {
  return TEMPORARY_SUFFIX_PATTERN.test(name);
}

/** Returns the name that a temporary file is moved to. Any other name is returned unchanged. */
export function getFinalName(name: string): string {
  return name.replace(TEMPORARY_SUFFIX_PATTERN, '');
}

/** `directory` is '' for a path in the root. */
export function splitPath(path: string): { directory: string; name: string } {
  const slashIndex = path.lastIndexOf('/');
  return { directory: path.slice(0, Math.max(slashIndex, 0)), name: path.slice(slashIndex + 1) };
}
