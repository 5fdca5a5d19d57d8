import dayjs from 'dayjs';

import { commonStrings } from '../strings/common';

/** Returns "today", "yesterday" or a date such as "14 Jun 2024". */
export function formatRelativeDay(timestamp: number, now: number): string {
  if (dayjs(now).isSame(timestamp, 'day')) return commonStrings.today;
  if (dayjs(now).subtract(1, 'day').isSame(timestamp, 'day')) return commonStrings.yesterday;
  return dayjs(timestamp).format('D MMM YYYY');
}
