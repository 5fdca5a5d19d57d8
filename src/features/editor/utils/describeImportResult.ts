import { MAX_IMAGE_COUNT } from '@/features/memories/schema';
import { editorStrings } from '@/shared/strings/editor';
import { memoryStrings } from '@/shared/strings/memories';
import { getErrorMessage, isDiskFullError, UserFacingError } from '@/shared/utils/errors';

import type { ImportFailure, ImportResult } from '../types';

const strings = editorStrings.library;

function describeFailure({ fileName, error }: ImportFailure): string {
  const hasKnownCause = error instanceof UserFacingError || isDiskFullError(error);
  return hasKnownCause ? getErrorMessage(error) : strings.formatFailure(fileName);
}

/** Returns the alert for an import that left photos out, or null when every photo was added. */
export function describeImportResult({
  addedCount,
  failures,
  overLimitCount,
}: ImportResult): { title: string; message: string } | null {
  const paragraphs = failures.map(describeFailure);
  if (overLimitCount > 0) {
    paragraphs.push(
      `${memoryStrings.formatTooManyImages(MAX_IMAGE_COUNT)} ${strings.formatLeftOut(overLimitCount)}`,
    );
  }
  if (paragraphs.length === 0) return null;
  return { title: strings.formatAddedTitle(addedCount), message: paragraphs.join('\n\n') };
}
