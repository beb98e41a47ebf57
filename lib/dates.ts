import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** `yyyy-MM-dd` in the device's time zone. String order equals chronological order. */
export type LocalDate = string;

export function toLocalDate(date: Date): LocalDate {
  return formatISO(date, { representation: 'date' });
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseISO(date), dayCount));
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Returns the Monday on or before `date`. */
export function getWeekStartDate(date: LocalDate): LocalDate {
  return toLocalDate(startOfISOWeek(parseISO(date)));
}
