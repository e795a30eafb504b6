import fc from 'fast-check';
import { metresBetween } from '@askaround/common/distance';
import list from '../../assets/towns.json';
import {
  findNearestTown,
  findTimeZoneTown,
  findTownsWithin,
  formatRegion,
} from '../../src/utils/towns';
import { searchTowns } from '../../src/utils/townSearch';

const IN_LAGOS = { countryCode: 'NG', point: { lat: 6.6018, lng: 3.3515 } };

const formatTown = (town) => `${town.name}, ${formatRegion(town, 'en')}`;
const findLabels = (text, home) => searchTowns(list, text, home).map(formatTown);

const everyTown = list.lines
  .trimEnd()
  .split('\n')
  .map((line) => line.split('|'))
  .map(([lat, lng, name]) => ({ lat: Number(lat), lng: Number(lng), name }));

test.each([
  ['tabua', 'Tábua, Coimbra, Portugal'],
  ['  TÁBUA ', 'Tábua, Coimbra, Portugal'],
  ['lodz', 'Łódź,'],
  ['Łódź', 'Łódź,'],
  ['tromso', 'Tromsø,'],
  ['giessen', 'Gießen,'],
  ['diyarbakir', 'Diyarbakır,'],
  ['Bombay', 'Mumbai,'],
  ['Londres', 'London, England'],
  ['München', 'Munich,'],
  ['Москва', 'Moscow, Moscow'],
  ['東京', 'Tokyo,'],
  ['Saint Louis', 'St. Louis, Missouri'],
  ['st etienne', 'Saint-Étienne,'],
  ['St. Gallen', 'Sankt Gallen,'],
  ['Ft Worth', 'Fort Worth,'],
  ['winston salem', 'Winston-Salem,'],
  ['Port-Harcourt', 'Port Harcourt,'],
  ['ndjamena', "N'Djamena,"],
  ['harcourt', 'Port Harcourt,'],
  ['Richmond, Virginia', 'Richmond, Virginia'],
  ['richmond british col', 'Richmond, British Columbia'],
  ['Richmond, KY, USA', 'Richmond, Kentucky'],
  ['Lagos Portugal', 'Lagos, Faro'],
  ['Paris, États-Unis', 'Paris, Texas'],
  ['Washington, D.C.', 'Washington, District of Columbia'],
])('%j finds %s first', (text, start) => {
  expect(findLabels(text)[0].slice(0, start.length)).toBe(start);
});

describe.each([
  ['from Lagos', IN_LAGOS],
  ['from an unknown country', {}],
])('%s', (_, home) => {
  test.each([
    ['Surulere', 'Surulere, Lagos, Nigeria'],
    ['Ikoyi', 'Ikoyi, Lagos, Nigeria'],
    ['Agege', 'Agege, Lagos, Nigeria'],
    ['Oshodi', 'Oshodi, Lagos, Nigeria'],
    ['Apapa', 'Apapa, Lagos, Nigeria'],
    ['Festac', 'Festac Town, Lagos, Nigeria'],
    ['Ikeja Lagos State', 'Ikeja, Lagos, Nigeria'],
    ['Ikeja Lagos Sta', 'Ikeja, Lagos, Nigeria'],
    ['Ikja', 'Ikeja, Lagos, Nigeria'],
    ['Ikja, Lagos', 'Ikeja, Lagos, Nigeria'],
    ['Usrulere', 'Surulere, Lagos, Nigeria'],
    ['port harcort', 'Port Harcourt, Rivers State, Nigeria'],
    ['Kuje Abuja', 'Kuje, FCT, Nigeria'],
  ])('%j finds %s first', (text, expected) => {
    expect(findLabels(text, home)[0]).toBe(expected);
  });
});

test('the user’s own country comes before a larger namesake abroad', () => {
  expect(findLabels('Lagos', { countryCode: 'PT' })[0]).toBe('Lagos, Faro, Portugal');
});

test('the user’s surroundings come before larger towns of their country', () => {
  const inKentucky = { countryCode: 'US', point: { lat: 38.04, lng: -84.5 } };
  expect(findLabels('Richm', inKentucky)[0]).toBe('Richmond, Kentucky, United States');
});

test('Yaba, which the list lacks, has no local match, so the picker offers a pin first', () => {
  const hasLocalMatch = (text) =>
    searchTowns(list, text, IN_LAGOS).some((town) => town.isLocalMatch);
  expect(hasLocalMatch('Yaba')).toBe(false);
  expect(hasLocalMatch('Suru')).toBe(true);
});

test('a correctly spelled town abroad comes before a local one that needs a typo', () => {
  expect(findLabels('Lome', IN_LAGOS)[0]).toBe('Lomé, Maritime, Togo');
});

test('any single typo in a local name of six letters or more is forgiven', () => {
  const names = findTownsWithin(list, { lat: 8.5, lng: 6.5 }, 250_000)
    .map((town) => town.name)
    .filter((name) => /^[a-z]{6,}$/i.test(name));
  const edits = {
    omit: (name, at) => name.slice(0, at) + name.slice(at + 1),
    insert: (name, at) => `${name.slice(0, at)}x${name.slice(at)}`,
    replace: (name, at) => `${name.slice(0, at)}x${name.slice(at + 1)}`,
    swap: (name, at) => name.slice(0, at) + name[at + 1] + name[at] + name.slice(at + 2),
  };
  fc.assert(
    fc.property(
      fc.constantFrom(...names),
      fc.constantFrom(...Object.keys(edits)),
      fc.nat(4),
      (name, edit, index) => {
        const towns = searchTowns(list, edits[edit](name, index), IN_LAGOS);
        expect(towns.map((town) => town.name)).toContain(name);
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});

test('a time zone gives its largest town, and UTC gives none', () => {
  expect(findTimeZoneTown(list, 'Africa/Lagos')).toMatchObject({
    name: 'Lagos',
    countryCode: 'NG',
  });
  expect(findTimeZoneTown(list, 'UTC')).toBeUndefined();
});

test('the towns within a radius are those that measuring them all gives', () => {
  const { point } = IN_LAGOS;
  const toNames = (towns) => towns.map((town) => town.name).sort();
  const expected = everyTown.filter((town) => metresBetween(point, town) <= 60_000);
  expect(expected.length).toBeGreaterThan(20);
  expect(toNames(findTownsWithin(list, point, 60_000))).toEqual(toNames(expected));
});

test('a town that matches under several names appears once', () => {
  expect(findLabels('Bangalore')).toEqual(['Bengaluru, Karnataka, India']);
});

test('namesakes are told apart by region and country, largest first', () => {
  const richmonds = findLabels('Richmond').filter((town) => town.startsWith('Richmond,'));
  expect(richmonds.slice(0, 2)).toEqual([
    'Richmond, Virginia, United States',
    'Richmond, British Columbia, Canada',
  ]);
  expect(new Set(richmonds).size).toBe(richmonds.length);
});

test('a real name comes before the other name of a larger town', () => {
  const names = searchTowns(list, 'Roma').map((town) => town.name);
  expect(names.indexOf('Rome')).toBe(names.lastIndexOf('Roma') + 1);
});

test('countries are named in French too', () => {
  expect(formatRegion(searchTowns(list, 'Munich')[0], 'fr')).toBe('Bavaria, Allemagne');
});

test.each(['', '  ', '|', '\n', '.*', 'zzzzq', 'Ikeja, Canada'])('%j finds nothing', (text) => {
  expect(findLabels(text)).toEqual([]);
});

test('every town is found by its own name, so the list is as new as the folding', () => {
  const isFound = (town) =>
    searchTowns(list, town.name).some(({ lat, lng }) => lat === town.lat && lng === town.lng);
  expect(everyTown.filter((town, index) => index % 50 === 0 && !isFound(town))).toEqual([]);
});

test('the nearest town is the one that measuring them all gives', () => {
  const degrees = (max) => fc.integer({ min: -max * 100, max: max * 100 }).map((n) => n / 100);
  const edges = [
    [90, 0],
    [-90, 0],
    [0, 0],
    [-16.8, -179.995],
  ];
  fc.assert(
    fc.property(degrees(90), degrees(180), (lat, lng) => {
      const point = { lat, lng };
      const closest = everyTown.reduce(
        (least, town) => Math.min(least, metresBetween(point, town)),
        Infinity,
      );
      expect(metresBetween(point, findNearestTown(list, point))).toBe(closest);
    }),
    { seed: 1, numRuns: 20, examples: edges },
  );
});
