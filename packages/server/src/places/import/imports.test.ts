import { truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';

import { createTestApp } from '../../testing/createTestApp';
import { areaKeys, places } from '../schema';
import { geoNameRow, runImport } from '../testing/placeFiles';
import { createProgress } from './createProgress';
import { importAreas } from './importAreas';
import { importPlaces } from './importPlaces';
import { readTextFile } from './readTextFile';

let server;

beforeAll(async () => {
  server = await createTestApp();
});
afterEach(async () => {
  vi.useRealTimers();
  await server.db.delete(places);
  await server.db.delete(areaKeys);
});
afterAll(() => server.close());

describe('import-places', () => {
  const HEADER = 'name,category,lat,lon,phone,consented';
  const KARAK = 'كرك العينة,karak,25.27,55.3,0500000001,true';
  const run = (...lines) => runImport(server, importPlaces, lines.join('\n'));
  const listed = async () => (await server.guest.call('GET /places?country=AE')).body.items;

  test.each([
    ['the same file', `${HEADER}\n${KARAK}`],
    ['a byte order mark and CRLF', `\uFEFF${HEADER}\r\n${KARAK}\r\n`],
    ['a title and empty rows', `Our shops,,,,,\n\n${HEADER}\n,,,,,\n${KARAK}\n\n`],
    ['a repeated row', `${HEADER}\n${KARAK}\n${KARAK}`],
    [
      'semicolons, decimal commas and a lost zero',
      'sep=;\nConsented;Name;Category;Latitude;Longitude;Phone;\nنعم; كرك العينة ;Karak;25,27;55,30;500000001;',
    ],
  ])('a second run adds nothing: %s', async (_, file) => {
    expect(await run(HEADER, KARAK)).toContain('1 added');
    expect(await run(file)).toContain('0 added, 0 updated, 1 unchanged');
    expect(await listed()).toMatchObject([{ name: 'كرك العينة', phone: '+971500000001' }]);
  });

  test('a later file withdraws consent', async () => {
    const home = 'Home,home-business,25,55,0500000002,true';
    await run(HEADER, KARAK, home);
    const said = await run(HEADER, KARAK.replace('true', 'no'), home.replace('true', ''));
    expect(said).toMatch(/2 updated[^]*lack of consent: 1/);
    expect(await listed()).toMatchObject([{ category: 'karak', phone: null }]);
  });

  test.each(['hidden', 'rejected'])('a %s place stays so', async (status) => {
    await run(HEADER, KARAK);
    await server.db.update(places).set({ status });
    expect(await run(HEADER, KARAK.replace('karak', 'shop'))).toContain('1 updated');
    expect(await listed()).toEqual([]);
  });

  const runEvent = (dates) =>
    run('name,category,lat,lon,starts_at,ends_at', `Fair,event,25,55,${dates}`);

  test.each([
    '01/03/2099,25/03/2099 18:30',
    '3/1/2099,3/25/2099 6:30 PM',
    '٠١.٠٣.٢٠٩٩,٢٥.٠٣.٢٠٩٩ ١٨:٣٠',
    '1-Mar-2099,"March 25, 2099 18:30"',
  ])('dates saved as %s are read', async (dates) => {
    await runEvent(dates);
    expect(await listed()).toMatchObject([{ startsAt: '2099-03-01', endsAt: '2099-03-25T18:30' }]);
  });

  test.each(['01/03/2099,02/03/2099', '13/03/2099,03/25/2099'])(
    'the order of day and month in %s is not guessed',
    async (dates) => {
      await expect(runEvent(dates)).rejects.toThrow(/Line 2: starts_at .* write it as 2027-03-01/);
    },
  );

  test('a misspelt column is pointed out', async () => {
    expect(await run(HEADER.replace('consented', 'consent'), KARAK)).toContain('ignored: consent.');
  });

  test.each([
    ['Bad,cafe,25,55', 'Line 6: category "cafe" is not one of shop, karak'],
    ['Bad,shop,55.3,25.2', 'Line 6: lat "55.3" is outside the UAE'],
    [',shop,25,55', 'Line 6: name is empty'],
    ['Bad,shop,25,55,9.71501E+11', 'Line 6: phone "9.71501E+11" is not a phone number'],
    ['Bad,shop,25,55,,maybe', 'Line 6: consented "maybe" is not yes'],
    ['Bad,shop,25,2,55,3,,', 'Line 6: lon "2" is outside the UAE'],
    ['Bad,shop,25,55,,,more', 'Line 6: it has more cells than the header'],
    ['"Bad,shop,25,55', 'Line 6: a quotation mark is not closed'],
    [KARAK.replace('true', 'false'), 'Line 6: it is the same place as line 2'],
  ])('%s is named by line, and nothing is imported', async (row, fault) => {
    await expect(run(HEADER, KARAK, '', '"Two\nlines",shop,25,55', row)).rejects.toThrow(fault);
    expect(await server.db.$count(places)).toBe(0);
  });

  test.each([
    ['', 'no header with the columns name, category, lat, lon'],
    ['name,category,lat', 'Line 1: the header lacks lon'],
    [`${HEADER},Name`, 'Line 1: the header has name twice'],
  ])('the header %j is refused', async (header, fault) => {
    await expect(run(header)).rejects.toThrow(fault);
  });
});

describe('import-areas', () => {
  const FILE = [
    geoNameRow(1, 'Al Waha Mall', '', 'S.MALL'),
    geoNameRow(2, 'Hayy al Wahah', 'Oasis "Quarter,حيّ الواحة,Оазис'),
    geoNameRow(3, 'Tawi Wahah', '', 'H.WLL'),
    geoNameRow(4, 'Dubai', 'دبي'),
  ];
  const run = (...lines) => runImport(server, importAreas, lines.join('\n'));
  const search = async (query) =>
    (await server.guest.call(`GET /places/search?q=${encodeURIComponent(query)}`)).body.items;
  const names = async (query) => (await search(query)).map(({ name }) => name);

  test('districts are found before landmarks, by any spelling, and wells are not', async () => {
    expect(await run(...FILE)).toContain('3 imported, 1 left out');
    expect(await names('waha')).toEqual(['Hayy al Wahah', 'Al Waha Mall']);
    expect(await names('oasis')).toEqual(['Hayy al Wahah']);
    expect(await names('dubai')).toEqual(['Dubai', 'Bur Dubai']);
    expect(await search('واحه')).toEqual([
      { name: 'حي الواحة', emirate: 'دبي', lat: 25.2, lon: 55.3 },
    ]);
  });

  test('a second run adds nothing, and a newer file renames an area', async () => {
    await run(...FILE);
    const keys = await server.db.$count(areaKeys);
    await run(...FILE);
    expect(await server.db.$count(areaKeys)).toBe(keys);
    await run(geoNameRow(1, 'Palm Mall', '', 'S.MALL'));
    expect(await names('mall')).toEqual(['Palm Mall']);
    expect(await names('waha')).toEqual(['Hayy al Wahah']);
  });

  test.each([
    ['name,category,lat,lon', 'Line 5: a GeoNames row has 19 tab-separated columns, not 1'],
    [FILE[0].replace('AE', 'OM'), 'Line 5: its country is not AE'],
    [FILE[0].replace('25.2', 'north'), 'Line 5: its latitude or longitude is not a number'],
  ])('bad row %# is named by line, and nothing is imported', async (row, fault) => {
    await expect(run(...FILE, row)).rejects.toThrow(fault);
    expect(await server.db.$count(areaKeys)).toBe(0);
  });
});

test('a file that is missing, not UTF-8 or too large is refused with the cause', async () => {
  const path = join(server.dataDir, 'file.csv');
  await expect(readTextFile(path)).rejects.toThrow('There is no file');
  await writeFile(path, Buffer.from([0xdf, 0xd1, 0xdf]));
  await expect(readTextFile(path)).rejects.toThrow('CSV UTF-8');
  await truncate(path, 50 * 2 ** 20 + 1);
  await expect(readTextFile(path)).rejects.toThrow('over the limit of 50 MiB');
});

test('progress shows only once a second has passed', async () => {
  vi.setSystemTime(0);
  const said = [];
  const inBatches = createProgress((line) => said.push(line));
  for await (const batch of inBatches('Saving', Array(1000).fill(0))) {
    vi.setSystemTime(Date.now() + 2 * batch.length);
  }
  expect(said).toEqual(['Saving: 500 of 1000']);
});
