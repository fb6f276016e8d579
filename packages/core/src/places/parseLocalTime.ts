import { toLatinDigits } from '../text/digits';
import { localTimeAt, type LocalTime } from './localTime';

const DAY_AND_REST = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})(?:(?:T|,? )(.+))?$/;
const TIME = /^(\d{1,2}):([0-5]\d)(?::[0-5]\d(?:\.\d+)?)? ?(AM|PM|ص|م)?(Z|[+-]\d\d:\d\d)?$/;

const twoDigits = (value: number) => String(value).padStart(2, '0');

function realDay(year: string, month: string, date: string) {
  const day = `${year}-${twoDigits(Number(month))}-${twoDigits(Number(date))}`;
  const at = Date.parse(`${day}T00:00Z`);
  return !Number.isNaN(at) && localTimeAt(at).startsWith(day) ? day : undefined;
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

/** Reads a date that begins with its year, with or without a time. */
export function parseLocalTime(text: string): LocalTime | undefined {
  const [, year, month, date, time] = DAY_AND_REST.exec(toLatinDigits(text).toUpperCase()) ?? [];
  const day = year && month && date ? realDay(year, month, date) : undefined;
  // Midnight is what a spreadsheet adds to a plain day.
  return day && time ? withTime(day, time)?.replace('T00:00', '') : day;
}
