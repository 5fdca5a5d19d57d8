import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Jest and the benchmark runner set TMPDIR to a directory that they remove at the end. */
export function createTemporaryDirectory(): string {
  return mkdtempSync(join(tmpdir(), 'keepsake-'));
}
