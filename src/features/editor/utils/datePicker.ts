import dayjs from 'dayjs';
import { range } from 'es-toolkit/math/range';

import {
  getDatePrecision,
  isFutureDate,
  isValidMemoryDate,
  type DatePrecision,
} from '@/features/memories/utils/memoryDate';

/** The unit of the cells that the picker shows. */
export type DateUnit = DatePrecision | 'decade';

export interface DatePickerState {
  precision: DatePrecision;
  unit: DateUnit;
  /** A `YYYY-MM` on the visible page. */
  pageMonth: string;
  /** Keeps the parts beyond `precision`, so that switching precision and back loses nothing. */
  selectedDate: string | null;
}

const MIN_YEAR = 1400;
const DECADES_PER_PAGE = 15;
const DATE_LENGTHS = { year: 4, month: 7, day: 10 };
const MONTHS_PER_PAGE = { day: 1, month: 12, year: 120, decade: 120 * DECADES_PER_PAGE };

export function getYear(date: string): number {
  return Number(date.slice(0, DATE_LENGTHS.year));
}

export function getDecade(date: string): number {
  return Math.floor(getYear(date) / 10) * 10;
}

function getFirstMonth(date: string): string {
  return `${date}-01`.slice(0, DATE_LENGTHS.month);
}

function appendPart(date: string, part: number): string {
  return `${date}-${String(part).padStart(2, '0')}`;
}

export function createPickerState(date: string | null, today: string): DatePickerState {
  const precision = date ? getDatePrecision(date) : 'day';
  return {
    precision,
    unit: precision,
    pageMonth: getFirstMonth(date ?? today),
    selectedDate: date,
  };
}

/** Returns the memoryDate that Done confirms. It is coarser than `precision` until every part is chosen. */
export function getPickedDate({ selectedDate, precision }: DatePickerState): string | null {
  return selectedDate?.slice(0, DATE_LENGTHS[precision]) ?? null;
}

/** Lists the dates of the visible page's cells. A decade is its first year. */
export function listPageDates({ unit, pageMonth }: DatePickerState, today: string): string[] {
  const decade = getDecade(pageMonth);
  switch (unit) {
    case 'day':
      return range(1, dayjs(pageMonth).daysInMonth() + 1).map((day) => appendPart(pageMonth, day));
    case 'month':
      return range(1, 13).map((month) => appendPart(String(getYear(pageMonth)), month));
    case 'year':
      return range(decade, decade + 10).map(String);
    case 'decade': {
      // Pages count back from the current decade, so that the first page has no future cell.
      const pageYearCount = 10 * DECADES_PER_PAGE;
      const pageIndex = Math.floor((getDecade(today) - decade) / pageYearCount);
      const endYear = getDecade(today) + 10 - pageIndex * pageYearCount;
      return range(endYear - pageYearCount, endYear, 10).map(String);
    }
  }
}

export function isCellSelected({ unit, selectedDate }: DatePickerState, cellDate: string): boolean {
  if (selectedDate === null) return false;
  return unit === 'decade'
    ? getDecade(selectedDate) === getYear(cellDate)
    : selectedDate.startsWith(cellDate);
}

/** Returns the previous or next page, or null when it lies before MIN_YEAR or after `today`. */
export function getAdjacentPage(
  state: DatePickerState,
  direction: -1 | 1,
  today: string,
): DatePickerState | null {
  const month = dayjs(state.pageMonth).add(direction * MONTHS_PER_PAGE[state.unit], 'month');
  const page = { ...state, pageMonth: month.format('YYYY-MM') };
  const [firstDate = today] = listPageDates(page, today);
  return getYear(firstDate) < MIN_YEAR || isFutureDate(firstDate, today) ? null : page;
}

export function selectPrecision(state: DatePickerState, precision: DatePrecision): DatePickerState {
  const needsDecade = precision === 'year' && state.selectedDate === null;
  return { ...state, precision, unit: needsDecade ? 'decade' : precision };
}

// Changing the year or month keeps the finer parts, unless that month lacks the day.
function replaceDatePrefix(date: string | null, prefix: string): string {
  const nextDate = prefix + (date?.slice(prefix.length) ?? '');
  return isValidMemoryDate(nextDate) ? nextDate : getFirstMonth(nextDate);
}

/** Selects a cell, and moves on to the next part of the date that `precision` needs. */
export function selectCell(state: DatePickerState, cellDate: string): DatePickerState {
  if (state.unit === 'decade')
    return { ...state, unit: 'year', pageMonth: getFirstMonth(cellDate) };

  const selectedDate = replaceDatePrefix(state.selectedDate, cellDate);
  const needsMonth = state.precision === 'day' && selectedDate.length === DATE_LENGTHS.year;
  return {
    ...state,
    selectedDate,
    unit: needsMonth ? 'month' : state.precision,
    pageMonth: getFirstMonth(selectedDate),
  };
}
