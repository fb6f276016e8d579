import { cleanLine } from '@tea/core/input/cleanText';
import { parseAmount } from '@tea/core/input/parseAmount';
import { isWithin, MAX_CHARS } from '@tea/core/model/ranges';
import { COUNTRY_BOUNDS, LIVE_COUNTRY } from '@tea/core/places/countries';
import type { areaKeys } from '../schema';
import { nameKeys } from '../search/nameKeys';
import { EMIRATES } from '../search/towns';
import { isFilled, RowFault } from './readRows';

type AreaKey = typeof areaKeys.$inferInsert;

const COLUMNS = 19;
const GEONAME_ID = /^\d{1,9}$/;
// By feature class and code. Dunes, wells, wadis and the like are nobody's address.
const LANDMARK = /^([RS]\.|A\.ADM[2-4]|L\.(PRK|INDS|OAS|AREA|DEVH|AMUS|PRT|CTRB)|T\.(ISLF?|BCH)$)/;
// Other names come in every language. Persian and Urdu ones have letters outside this range.
const ARABIC = /^[\u0621-\u0652][\u0621-\u0669\d ()-]*$/;
const LATIN = /^[ -~]+$/;
const VOWEL_MARKS = /[\u064B-\u0652]/g;

function kindOf(feature: string): AreaKey['kind'] | undefined {
  if (feature.startsWith('P.')) return 'settlement';
  return LANDMARK.test(feature) ? 'landmark' : undefined;
}

function readDegrees(text = '') {
  const degrees = parseAmount(text, 'g');
  if (!degrees.ok) throw new RowFault('its latitude or longitude is not a number');
  return degrees.value;
}

/** The search's keys for one row of a GeoNames file: none if the row is no use as an address. */
export function readGeoName(cells: string[]): AreaKey[] {
  if (cells.length < COLUMNS || isFilled(cells.slice(COLUMNS))) {
    throw new RowFault(`a GeoNames row has ${COLUMNS} tab-separated columns, not ${cells.length}`);
  }
  const [id = '', ownName = '', asciiName = '', otherNames = '', ...rest] = cells.map(cleanLine);
  const [latitude, longitude, featureClass, featureCode, country, , emirateCode] = rest;
  if (!GEONAME_ID.test(id)) throw new RowFault('it does not begin with a GeoNames id');
  if (country !== LIVE_COUNTRY) throw new RowFault(`its country is not ${LIVE_COUNTRY}`);

  const lat = readDegrees(latitude);
  const lon = readDegrees(longitude);
  const kind = kindOf(`${featureClass}.${featureCode}`);
  if (!kind || !isWithin(lat, COUNTRY_BOUNDS.lat) || !isWithin(lon, COUNTRY_BOUNDS.lon)) return [];

  const keys = new Map<string, AreaKey>();
  for (const spelling of new Set([asciiName, ownName, ...otherNames.split(',')])) {
    const isArabic = ARABIC.test(spelling);
    if (spelling.length > MAX_CHARS.search || !(isArabic || LATIN.test(spelling))) continue;
    const name = isArabic ? spelling.replace(VOWEL_MARKS, '') : asciiName || spelling;
    const emirate = EMIRATES[Number(emirateCode)]?.[isArabic ? 'ar' : 'en'] ?? '';
    for (const key of nameKeys(spelling)) {
      if (!keys.has(key)) keys.set(key, { area: Number(id), key, kind, name, emirate, lat, lon });
    }
  }
  return [...keys.values()];
}
