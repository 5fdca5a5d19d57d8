import { groupBy } from 'es-toolkit';

import { MAX_IMAGE_COUNT } from '@/features/memories/schema';
import { editorStrings } from '@/shared/strings/editor';
import { getErrorMessage } from '@/shared/utils/errors';

import type { ImportFailure, ImportResult } from '../types';

const strings = editorStrings.library;

function describeFailures(failures: ImportFailure[]): string[] {
  const failuresByReason = groupBy(failures, ({ error }) => getErrorMessage(error));
  return Object.entries(failuresByReason).map(([reason, group]) => {
    const names = group.map(
      ({ fileName, index }) => fileName ?? strings.formatUnnamedPhoto(index + 1),
    );
    return strings.formatFailure(names, reason);
  });
}

/** Returns the alert for an import that left photos out, or null when every photo was added. */
export function describeImportResult({
  addedCount,
  failures,
  overLimitCount,
}: ImportResult): { title: string; message: string } | null {
  const paragraphs = describeFailures(failures);
  if (overLimitCount > 0) {
    paragraphs.push(
      `${editorStrings.formatImageLimit(MAX_IMAGE_COUNT)} ${strings.formatLeftOut(overLimitCount)}`,
    );
  }
  if (paragraphs.length === 0) return null;
  return { title: strings.formatAddedTitle(addedCount), message: paragraphs.join('\n\n') };
}
