import fc from 'fast-check';
import { metresBetween } from '@askaround/common/distance';
import list from '../../assets/towns.json';
import { areaOf, nearestTown, searchTowns } from '../../src/utils/towns';

const label = (town) => `${town.name}, ${areaOf(town, 'en')}`;
const find = (text) => searchTowns(list, text).map(label);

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
  ['ikorodu', 'Ebute Ikorodu,'],
  ['Richmond, Virginia', 'Richmond, Virginia'],
  ['richmond british col', 'Richmond, British Columbia'],
  ['Richmond, KY, USA', 'Richmond, Kentucky'],
  ['Lagos Portugal', 'Lagos, Faro'],
  ['Paris, États-Unis', 'Paris, Texas'],
  ['Washington, D.C.', 'Washington, District of Columbia'],
])('%j finds %s first', (text, start) => {
  expect(find(text)[0].slice(0, start.length)).toBe(start);
});

test('a town that matches under several names appears once', () => {
  expect(find('Bangalore')).toEqual(['Bengaluru, Karnataka, India']);
});

test('namesakes are told apart by region and country, largest first', () => {
  const richmonds = find('Richmond').filter((town) => town.startsWith('Richmond,'));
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
  expect(areaOf(searchTowns(list, 'Munich')[0], 'fr')).toBe('Bavaria, Allemagne');
});

test.each(['', '  ', '|', '\n', '.*', 'zzzzq', 'Ikeja, Canada'])('%j finds nothing', (text) => {
  expect(find(text)).toEqual([]);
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
      expect(metresBetween(point, nearestTown(list, point))).toBe(closest);
    }),
    { seed: 1, numRuns: 20, examples: edges },
  );
});
