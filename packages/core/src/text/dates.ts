import { format } from 'date-fns/format';
import { ar } from 'date-fns/locale/ar';

import { inDigits } from './digits';
import type { Translator } from './translator';

// date-fns, because Hermes on iOS ignores the choice of digits in Intl's dates.
const sayAs = (pattern: string) => (t: Translator, at: number) =>
  inDigits(format(at, pattern, { locale: ar }), t.voice.digits);

export const sayDate = sayAs('d MMMM yyyy');
export const sayTime = sayAs('h:mm aaaaa');
export const sayDateTime = sayAs('d MMMM yyyy، h:mm aaaaa');
