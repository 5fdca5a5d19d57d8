import { commonStrings } from '@/shared/strings/common';
import { memoryStrings } from '@/shared/strings/memories';

// A memory date is `YYYY`, `YYYY-MM` or `YYYY-MM-DD`. It is never parsed as an instant, because
// the result would move with the time zone.
const MEMORY_DATE_PATTERN = /^\d{4}(-\d{2}){0,2}$/;

export type DatePrecision = 'day' | 'month' | 'year';

export function getDatePrecision(memoryDate: string): DatePrecision {
  const [, month, day] = memoryDate.split('-');
  if (day) return 'day';
  return month ? 'month' : 'year';
}

export function isValidMemoryDate(memoryDate: string): boolean {
  if (!MEMORY_DATE_PATTERN.test(memoryDate)) return false;
  const [year, month = 1, day = 1] = memoryDate.split('-').map(Number);
  // A day or month that is out of range rolls over into another month.
  return year > 0 && new Date(Date.UTC(year, month - 1, day)).getUTCMonth() === month - 1;
}

/** Returns the `YYYY-MM-DD` date of `timestamp` in the device's time zone. */
export function getLocalDate(timestamp: number): string {
  const offsetMs = new Date(timestamp).getTimezoneOffset() * 60_000;
  return new Date(timestamp - offsetMs).toISOString().slice(0, 10);
}

/** True when the first day of `memoryDate` is after `today`, a `YYYY-MM-DD` date. */
export function isFutureDate(memoryDate: string, today: string): boolean {
  return memoryDate > today;
}

/** Formats a date to its own precision: "14 Jun 2024", "March 2019", "1978" or "date unknown". */
export function formatMemoryDate(memoryDate: string | null, length: 'short' | 'long'): string {
  if (memoryDate === null) return commonStrings.dateUnknown;
  const [year, month, day] = memoryDate.split('-').map(Number);
  if (!month) return String(year);
  const monthName = memoryStrings.monthNames[month - 1];
  const monthAndYear = `${length === 'short' ? monthName.slice(0, 3) : monthName} ${year}`;
  return day ? `${day} ${monthAndYear}` : monthAndYear;
}
