import { errorStrings } from '@/shared/strings/errors';

/** An error with a technical `message` and a `userMessage` for the screen. */
export class UserFacingError extends Error {
  readonly userMessage: string;

  constructor(message: string, userMessage: string, options?: ErrorOptions) {
    super(message, options);
    this.userMessage = userMessage;
  }
}

// Neither the file system nor SQLite passes an error code to JavaScript, only text.
const DISK_FULL_PATTERN = /ENOSPC|no space left|enough space|out of space|disk is full/i;

export function isDiskFullError(error: unknown): boolean {
  return DISK_FULL_PATTERN.test(String(error));
}

/** Returns the text that the user sees for `error`. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof UserFacingError) return error.userMessage;
  return isDiskFullError(error) ? errorStrings.diskFull : errorStrings.unexpected;
}
