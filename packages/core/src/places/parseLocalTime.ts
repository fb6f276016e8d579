import { toLatinDigits } from '../text/digits';
import { localTimeAt, type LocalTime } from './localTime';

const DAY_AND_REST = /^(\d{1,4})[-/.](\d{1,2})[-/.](\d{1,4})(?:(?:T|,? )(.+))?$/;
const TIME = /^(\d{1,2}):([0-5]\d)(?::[0-5]\d(?:\.\d+)?)? ?(AM|PM|ص|م)?(Z|[+-]\d\d:\d\d)?$/;

const twoDigits = (value: number) => String(value).padStart(2, '0');

function realDay(year: string, month: string, date: string) {
  const day = `${year}-${twoDigits(Number(month))}-${twoDigits(Number(date))}`;
  const at = Date.parse(`${day}T00:00Z`);
  return !Number.isNaN(at) && localTimeAt(at).startsWith(day) ? day : undefined;
}

function readDay(first: string, second: string, third: string) {
  if (first.length === 4) return realDay(first, second, third);
  const dayFirst = realDay(third, second, first);
  const monthFirst = realDay(third, first, second);
  // Spreadsheets write either order, so 01/02/2027 cannot be read safely.
  if (dayFirst && monthFirst && dayFirst !== monthFirst) return undefined;
  return dayFirst ?? monthFirst;
}

function withTime(day: string, time: string) {
  const [, hours, minutes, half, zone] = TIME.exec(time) ?? [];
  if (!hours || Number(hours) > (half ? 12 : 23)) return undefined;
  const afternoon = half === 'PM' || half === 'م' ? 12 : 0;
  const hour = half ? (Number(hours) % 12) + afternoon : Number(hours);
  const local = `${day}T${twoDigits(hour)}:${minutes}`;
  if (!zone) return local;
  const at = Date.parse(local + zone);
  return Number.isNaN(at) ? undefined : localTimeAt(at);
}

/** Reads a date, with or without a time, unless it is impossible or ambiguous. */
export function parseLocalTime(text: string): LocalTime | undefined {
  const [, first, second, third, time] = DAY_AND_REST.exec(toLatinDigits(text).toUpperCase()) ?? [];
  const day = first && second && third ? readDay(first, second, third) : undefined;
  // Midnight is what a spreadsheet adds to a plain day.
  return day && time ? withTime(day, time)?.replace('T00:00', '') : day;
}
