import { MAX_IMAGE_COUNT } from '@/features/memories/schema';
import { memoryStrings } from '@/shared/strings/memories';
import { UserFacingError } from '@/shared/utils/errors';

import type { Draft } from '../types';
import { getRemainingImageCount } from './draftContent';

/** The example never syncs, so a photo added to it would have no second copy. */
export function assertNotExample(draft: Draft): void {
  if (draft.isExample) {
    throw new UserFacingError(
      `isExample of draft ${draft.id} is true; expected false`,
      memoryStrings.exampleTakesNoImages,
    );
  }
}

export function assertCanAddImage(draft: Draft): void {
  assertNotExample(draft);
  if (getRemainingImageCount(draft) === 0) {
    throw new UserFacingError(
      `imageCount is ${draft.content.images.length}; expected fewer than ${MAX_IMAGE_COUNT}`,
      memoryStrings.formatTooManyImages(MAX_IMAGE_COUNT),
    );
  }
}
