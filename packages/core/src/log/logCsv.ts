import { format } from 'date-fns/format';
import Papa from 'papaparse';

import { withoutDirectionMarks } from '../input/cleanText';
import type { Brew } from '../model/records';
import type { Message } from '../text/message';
import { brewText } from '../text/messages/brew';
import { logColumnText, logText } from '../text/messages/log';
import { teaText } from '../text/messages/tea';
import type { Translator } from '../text/translator';
import { sayRatings } from './sayRatings';

type Cell = string | number;

// Dates and numbers keep Latin digits, so that a spreadsheet can sort and add them.
const COLUMNS: [Message, (brew: Brew, t: Translator) => Cell][] = [
  [logColumnText.date, (brew) => format(brew.brewedAt, 'yyyy-MM-dd HH:mm')],
  [teaText.brand, (brew) => brew.brandName],
  [teaText.type, (brew) => brew.typeName],
  [teaText.dose, (brew) => brew.doseLabel],
  [brewText.water, (brew) => brew.waterMl],
  [logColumnText.teaG, (brew) => brew.teaG],
  [logColumnText.sugarG, (brew) => brew.sugarG],
  [logColumnText.milkMl, (brew) => brew.milkMl],
  [logColumnText.steepSec, (brew) => brew.steepSec],
  [logText.rating, (brew, t) => withoutDirectionMarks(sayRatings(t, brew))],
  [brewText.forGuests, (brew, t) => (brew.forGuests ? t(logColumnText.yes) : '')],
];

const writeLines = (rows: Cell[][]) => `${Papa.unparse(rows, { escapeFormulae: true })}\r\n`;

export const writeCsvBatch = (t: Translator, brews: Brew[]) =>
  writeLines(brews.map((brew) => COLUMNS.map(([, cellOf]) => cellOf(brew, t))));

/** Without the byte order mark, Excel would not read the Arabic as UTF-8. */
export const writeLogCsv = (t: Translator, batches: string[]) =>
  Papa.BYTE_ORDER_MARK + writeLines([COLUMNS.map(([title]) => t(title))]) + batches.join('');
