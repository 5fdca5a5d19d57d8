import dayjs from 'dayjs';

import { syncStrings } from '@/shared/strings/sync';
import { formatRelativeDay } from '@/shared/utils/formatRelativeDay';

import type { SyncStatus } from '../types';

interface StatusText {
  /** The status line. */
  summary: string;
  /** What it means and what to do next. */
  advice: string;
}

const FAILURE_TEXTS = { ...syncStrings.failures, ...syncStrings.itemFailures };

export function describeStatus(status: SyncStatus): StatusText {
  if (status.state !== 'unavailable') return syncStrings.states[status.state];
  const entry = FAILURE_TEXTS[status.reason];
  const text = typeof entry === 'function' ? entry(status.detail ?? '') : entry;
  if (status.reason === 'quotaFull') return text;
  return { ...text, summary: syncStrings.formatUnavailable(text.summary) };
}

export function describeLastSuccess(succeededAt: number, currentTime: number): string {
  const day = formatRelativeDay(succeededAt, currentTime);
  return syncStrings.formatLastSynced(day, dayjs(succeededAt).format('HH:mm'));
}
