import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

const NUMBER_FORMAT = new Intl.NumberFormat('en-GB');

const DATE_PATTERNS = {
  dayMonth: 'd MMM',
  dayMonthYear: 'd MMM yyyy',
  weekday: 'EEEE d MMMM',
  weekdayTime: "EEEE 'at' h:mm aaa",
};

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** Returns, for example, "1 moment" or "1,200 moments". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${count === 1 ? noun : `${noun}s`}`;
}

/** `isoText` is a local date or a timestamp. */
export function formatDate(isoText: string, style: keyof typeof DATE_PATTERNS): string {
  return format(parseISO(isoText), DATE_PATTERNS[style]);
}
