import { lightFormat } from 'date-fns/lightFormat';

import { inDigits } from './digits';
import type { Translator } from './translator';

/** Apart from `dates.ts`, so that a launch does not load the full formatter for Timer. */
export const sayTime = (t: Translator, at: number) =>
  inDigits(lightFormat(at, 'h:mm a').replace('AM', 'ص').replace('PM', 'م'), t.voice.digits);
