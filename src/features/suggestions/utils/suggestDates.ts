import { casual, GB, type ParsedResult } from 'chrono-node/en';
import { uniq } from 'es-toolkit/array/uniq';

import { isFutureDate, isValidMemoryDate } from '@/features/memories/utils/memoryDate';

import type { ImageText } from '../types';
import { splitLines } from './textLines';

const MIN_DATE = '1850';
/** Day-first and month-first, which gives both readings of 03/04/2019. */
const PARSERS = [GB, casual];

/** Marks a date that belongs to the publisher, the holder or the small print. */
const UNRELATED_LINE_PATTERN =
  /©|\(c\)|\best\.? \d|\b(copyright|ltd|inc|established|founded|since|until|exp|expires|expiry|dob|date of birth)\b/i;
/** chrono-node skips a bare year. It counts alone on a line or after a word that dates it. */
const BARE_YEAR_PATTERN =
  /^(\d{4})[.!]?$|\b(?:christmas|xmas|new year|easter|hanukkah|diwali|eid|thanksgiving|halloween|birthday|day|spring|summer|autumn|fall|winter|class of|tour)[ ,-]+(\d{4})\b/i;
/** "1th" has lost a digit, so only the month and year are known. */
const MISREAD_ORDINAL_PATTERN = /\b[23]?[123]th\b/gi;

/** Corrects digits that were read as letters, and rewrites forms that chrono-node does not parse. */
function normalizeDateText(line: string, currentYear: number): string {
  return line
    .replace(MISREAD_ORDINAL_PATTERN, '')
    .replace(/\b(?:[1Il]9|2[0O])[\dOIl]{2}\b/g, (year) =>
      year.replace(/O/g, '0').replace(/[Il]/g, '1'),
    )
    .replace(/\b(\d{1,2}) ?([./]) ?(\d{1,2}) ?\2 ?(\d{4}|\d{2})\b/g, '$1/$3/$4')
    .replace(
      / ['‘’](\d{2})\b/g,
      (_, digits) => ` ${currentYear - ((currentYear - Number(digits)) % 100)}`,
    );
}

/** Null when chrono-node inferred the year, as in "41 years ago", or took a day for it. */
function getStatedYear(
  { start, text, index }: ParsedResult,
  line: string,
  currentYear: number,
): number | null {
  const year = start.get('year');
  if (year === null || !start.isCertain('year')) return null;
  const precedingText = line.slice(0, index);
  const followingText = line.slice(index + text.length);
  const isPartOfLongerNumber = /\d[./-]$/.test(precedingText) || /^[./-]\d/.test(followingText);
  if (isPartOfLongerNumber) return null;
  if (text.includes(String(year))) return year;

  const hasDayAndShortYear = new RegExp(`\\d\\D+${String(year).slice(2)}\\b`).test(text);
  const isQuantity = /^ [a-z]/.test(followingText);
  if (!hasDayAndShortYear || isQuantity) return null;
  return year > currentYear ? year - 100 : year;
}

function parseDates(line: string, currentYear: number): string[] {
  const results = PARSERS.flatMap((parser) => parser.parse(line, new Date(currentYear, 0)));
  return results.flatMap((result) => {
    const { start, end } = result;
    const year = getStatedYear(result, line, currentYear);
    const spansYears = end && end.get('year') !== start.get('year');
    if (year === null || spansYears || !start.isCertain('month')) return [];
    const parts = [year, start.get('month'), ...(start.isCertain('day') ? [start.get('day')] : [])];
    return parts.map((part) => String(part).padStart(2, '0')).join('-');
  });
}

function parseBareYear(line: string): string[] {
  const match = BARE_YEAR_PATTERN.exec(line);
  return match ? [match[1] ?? match[2]] : [];
}

/** The readings of the first stated date, at its own precision; none if the years disagree. */
export function suggestDates(imageTexts: ImageText[], today: string): string[] {
  const currentYear = Number(today.slice(0, 4));
  const lines = imageTexts
    .flatMap(({ text }) => splitLines(text))
    .filter((line) => /\d/.test(line) && !UNRELATED_LINE_PATTERN.test(line))
    .map((line) => normalizeDateText(line, currentYear));
  const isPlausible = (date: string): boolean =>
    isValidMemoryDate(date) && date >= MIN_DATE && !isFutureDate(date, today);

  for (const parseLine of [parseDates, parseBareYear]) {
    const datesByLine = lines.map((line) => parseLine(line, currentYear).filter(isPlausible));
    const firstDates = datesByLine.find((dates) => dates.length > 0);
    if (!firstDates) continue;
    const years = uniq(datesByLine.flat().map((date) => date.slice(0, 4)));
    return years.length === 1 ? uniq(firstDates) : [];
  }
  return [];
}
