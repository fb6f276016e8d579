/**
 * A day, or a day and a time, on the UAE's clock: `2027-03-01` or `2027-03-01T18:30`. An event
 * keeps its dates in this form, so that they read the same on a phone in any time zone.
 */
export type LocalTime = string;

export const DAY_LENGTH = 'yyyy-mm-dd'.length;
const MINUTE_LENGTH = 'yyyy-mm-ddThh:mm'.length;
const UAE_OFFSET_MS = 4 * 3_600_000;

export const localTimeAt = (at: number): LocalTime =>
  new Date(at + UAE_OFFSET_MS).toISOString().slice(0, MINUTE_LENGTH);

export const dayOf = (time: LocalTime) => time.slice(0, DAY_LENGTH);

/** An end without a time of day lasts through that day. */
export const endsBefore = (end: LocalTime, time: LocalTime) => end < time.slice(0, end.length);
