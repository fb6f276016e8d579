import { expect, test } from 'vitest';

import { listingSchema, suggestionSchema } from './placeInput';

const PLACE = { name: 'Sample', category: 'event', lat: 25.2, lon: 55.3 };

function read(field, value, others = {}) {
  const { data, error } = listingSchema.safeParse({ ...PLACE, ...others, [field]: value });
  return data ? data[field] : error.issues.map((issue) => issue.message).join();
}

test.each([
  ['phone', '050 000 0001', '+971500000001'],
  ['phone', '500000001', '+971500000001'],
  ['phone', '971500000001', '+971500000001'],
  ['phone', "'+971 (0)4-000-0000", '+97140000000'],
  ['phone', '\u202A٠٠٩٧١٤٠٠٠٠٠٠٠\u202C', '+97140000000'],
  ['phone', '800 0000', '8000000'],
  ['phone', '+968 0000 0000', '+96800000000'],
  ['phone', '', null],
  ['phone', '9.71501E+11', 'notPhone'],
  ['phone', '+971 50 000', 'notPhone'],
  ['phone', '040000000;123', 'notPhone'],
  ['instagram', '@sample.tea', 'sample.tea'],
  ['instagram', 'https://www.instagram.com/sample_tea/?igsh=abc', 'sample_tea'],
  ['instagram', 'https://example.com/sample', 'notInstagram'],
  ['instagram', '..', 'notInstagram'],
  ['startsAt', '2027-03-01', '2027-03-01'],
  ['startsAt', '٢٠٢٧/٣/١ ٦:٣٠ م', '2027-03-01T18:30'],
  ['startsAt', '2027-03-25 00:00:00', '2027-03-25'],
  ['startsAt', '2027-3-25 12:15 AM', '2027-03-25T00:15'],
  ['startsAt', '2027-03-01T22:00:00.000Z', '2027-03-02T02:00'],
  ['startsAt', '2027-03-01T18:00+03:00', '2027-03-01T19:00'],
  ['startsAt', '01/02/2027', 'notDate'],
  ['startsAt', '25/03/27', 'notDate'],
  ['startsAt', '2027-02-29', 'notDate'],
  ['startsAt', '2027-03-01 25:00', 'notDate'],
  ['startsAt', '46447', 'notDate'],
  ['lat', '25,2048', 25.2048],
  ['lat', '٢٥٫٢', 25.2],
  ['lat', '55.3', 'outOfRange:22.5:26.5'],
  ['lat', '25.2 N', 'notNumber'],
  ['lat', ' ', 'required'],
])('%s %j reads as %j', (field, value, expected) => {
  expect(read(field, value)).toBe(expected);
});

test('an event may end on the day it starts, and no earlier', () => {
  const start = { startsAt: '2027-03-02 18:00' };
  expect(read('endsAt', '2027-03-02', start)).toBe('2027-03-02');
  expect(read('endsAt', '2027-03-02 17:00', start)).toBe('endsBeforeStart');
  expect(read('endsAt', '2027-03-01', start)).toBe('endsBeforeStart');
});

test('what a form has checked passes the same check on the server', () => {
  const typed = { ...PLACE, address: 'دبي', lat: '٢٥٫٢', phone: '040000000', endsAt: '' };
  for (const schema of [listingSchema, suggestionSchema]) {
    const checked = schema.parse(typed);
    expect(schema.parse(checked)).toEqual(checked);
  }
});
