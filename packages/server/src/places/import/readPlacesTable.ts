import Papa from 'papaparse';

import { cleanLine } from '@tea/core/input/cleanText';
import { OperatorError } from '../../OperatorError';
import { isFilled, type Row } from './readRows';

const REQUIRED = ['name', 'category', 'lat', 'lon'];
const OPTIONAL = ['address', 'hours', 'phone', 'instagram', 'consented', 'starts_at', 'ends_at'];
const SYNONYMS = new Map([
  ['latitude', 'lat'],
  ['longitude', 'lon'],
  ['lng', 'lon'],
]);
// A sheet often has a title or a note above its header.
const HEADER_WITHIN_LINES = 20;

const isKnown = (column: string) => REQUIRED.includes(column) || OPTIONAL.includes(column);

function columnName(heading: string) {
  const name = cleanLine(heading).toLowerCase().replace(/[ -]/g, '_');
  return SYNONYMS.get(name) ?? name;
}

function asHeader(text: string, index: number) {
  const { data, meta } = Papa.parse<string[]>(text);
  const columns = data.flat().map(columnName);
  const missing = REQUIRED.filter((name) => !columns.includes(name));
  return { line: index + 1, columns, missing, delimiter: meta.delimiter };
}

function findHeader(firstLines: string[]) {
  const header = firstLines
    .map(asHeader)
    .reduce((best, next) => (next.missing.length < best.missing.length ? next : best));
  if (header.missing.length === REQUIRED.length) {
    throw new OperatorError(`The file has no header with the columns ${REQUIRED.join(', ')}.`);
  }
  const known = header.columns.filter(isKnown);
  const repeated = known.find((name, index) => known.indexOf(name) < index);
  if (header.missing.length > 0 || repeated) {
    const fault = repeated ? `has ${repeated} twice` : `lacks ${header.missing.join(', ')}`;
    throw new OperatorError(`Line ${header.line}: the header ${fault}.`);
  }
  return header;
}

/** Splits a places file into its columns and its rows, each with the line on which it begins. */
export function readPlacesTable(text: string) {
  const firstLines = text.split('\n', HEADER_WITHIN_LINES);
  const { columns, delimiter, line: headerLine } = findHeader(firstLines);
  const body = text.slice(firstLines.slice(0, headerLine).join('\n').length + 1);

  const rows: Row[] = [];
  let line = headerLine + 1;
  Papa.parse<string[]>(body, {
    delimiter,
    newline: '\n',
    step({ data: cells, errors }) {
      if (errors.length > 0) {
        throw new OperatorError(
          `Line ${line}: a quotation mark is not closed, or is out of place.`,
        );
      }
      if (isFilled(cells)) rows.push({ line, cells });
      line += cells.join('').split('\n').length;
    },
  });
  return { columns, rows, ignored: columns.filter((name) => name && !isKnown(name)) };
}
