import { isDiskFullError } from '@/shared/utils/errors';

/** These affect every request, so no further request is started. */
const FATAL_REASONS = [
  'cancelled',
  'offline',
  'noAccount',
  'wrongPassword',
  'unreachable',
  'untrustedCertificate',
  'redirected',
  'notWebDav',
  'serverBusy',
  'quotaFull',
  'diskFull',
  'updateRequired',
  'unknownCloud',
] as const;

type ItemReason =
  | 'notFound'
  | 'forbidden'
  | 'serverError'
  | 'systemError'
  | 'corruptSnapshot'
  | 'uploadFailed'
  | 'downloadFailed'
  | 'unexpected';

export type FailureReason = (typeof FATAL_REASONS)[number] | ItemReason;

export class SyncError extends Error {
  readonly reason: FailureReason;
  /** Text for the status line, such as a file name. */
  readonly detail: string | undefined;

  constructor(
    reason: FailureReason,
    message: string,
    options?: ErrorOptions & { detail?: string },
  ) {
    super(message, options);
    this.reason = reason;
    this.detail = options?.detail;
  }
}

export function getFailureReason(error: unknown): FailureReason {
  if (error instanceof SyncError) return error.reason;
  return isDiskFullError(error) ? 'diskFull' : 'unexpected';
}

export function isFatalReason(reason: FailureReason): boolean {
  return FATAL_REASONS.some((fatalReason) => fatalReason === reason);
}

/** Returns only if `error` affects a single item, so that the other items can continue. */
export function throwIfFatal(error: unknown): void {
  if (isFatalReason(getFailureReason(error))) throw error;
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new SyncError('cancelled', 'signal is aborted');
}
