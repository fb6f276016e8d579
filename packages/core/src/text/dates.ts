import { format } from 'date-fns/format';
import { ar } from 'date-fns/locale/ar';

import { inDigits } from './digits';
import { sayTime } from './sayTime';
import type { Translator } from './translator';

// date-fns, because Hermes on iOS ignores the choice of digits in Intl's dates.
export const sayDate = (t: Translator, at: number) =>
  inDigits(format(at, 'd MMMM yyyy', { locale: ar }), t.voice.digits);

export const sayDateTime = (t: Translator, at: number) => `${sayDate(t, at)}، ${sayTime(t, at)}`;
