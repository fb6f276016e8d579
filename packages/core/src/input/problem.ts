import type { Range } from '../model/ranges';

/** What is wrong with a field. It is put into words when shown, so it follows a change of voice. */
export type Problem =
  | 'required'
  | 'notNumber'
  | 'notWhole'
  | 'tooPrecise'
  | 'taken'
  | 'notPhone'
  | 'notInstagram'
  | 'notDate'
  | 'endsBeforeStart'
  | `tooLong:${number}`
  | `outOfRange:${number}:${number}`;

export const outOfRange = ({ min, max }: Range): Problem => `outOfRange:${min}:${max}`;
