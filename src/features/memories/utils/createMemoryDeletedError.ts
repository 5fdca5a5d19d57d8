import { memoryStrings } from '@/shared/strings/memories';
import { UserFacingError } from '@/shared/utils/errors';

export function createMemoryDeletedError(memoryId: string): UserFacingError {
  return new UserFacingError(
    `memory ${memoryId} is deleted or unknown`,
    memoryStrings.memoryDeleted,
  );
}
