import { retry } from 'es-toolkit/function/retry';

import { getFailureReason, type FailureReason } from '../../SyncError';

// Servers answer 403, 404, 423 or 500 when a file is moved or deleted during a request.
const CONFLICT_REASONS: FailureReason[] = ['forbidden', 'notFound', 'serverError'];

/** Repeats an operation that may have collided with another device's, at most twice. */
export function retryOnConflict<Result>(operation: () => Promise<Result>): Promise<Result> {
  return retry(operation, {
    retries: 2,
    delay: 200,
    shouldRetry: (error) => CONFLICT_REASONS.includes(getFailureReason(error)),
  });
}
