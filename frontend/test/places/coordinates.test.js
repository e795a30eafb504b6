import { metresBetween } from '@askaround/common/distance';
import fc from 'fast-check';
import { encode } from 'pluscodes';
import { formatCoordinates, fromLngLat } from '../../src/utils/coordinates';
import { parseCoordinates } from '../../src/utils/parseCoordinates';

test.each([
  '6.6018, 3.3515',
  '6.6018,3.3515',
  ' 6.6018\t3.3515\n',
  '(6.6018, 3.3515)',
  '+6.6018 / +3.3515',
  '\u202a6.6018,\u00a03.3515\u202c',
  '6,6018 3,3515',
  '6,6018, 3,3515',
  '6,6018;3,3515',
  '6,6018,3,3515',
  '6.6018° N, 3.3515° E',
  '6.6018º 3.3515º',
  'N6.6018 E3.3515',
  '3.3515E 6.6018N',
  '6,6018° nord, 3,3515° est',
  `6°36'06.48"N 3°21'05.4"E`,
  '6° 36′ 6,48″ N, 3° 21′ 5,4″ E',
  'N 06° 36.108 E 003° 21.090',
  '6 36.108, 3 21.09',
  'Latitude: 6.6018 Longitude: 3.3515',
  '{"lng": 3.3515, "lat": 6.6018}',
  'geo:6.6018,3.3515?z=16',
  'geo:0,0?q=6.6018,3.3515(Shop)',
  'https://www.google.com/maps/@6.6018,3.3515,17z',
  'https://www.google.com/maps/place/Shop/@6.59,3.34,15z/data=!4m6!3m5!8m2!3d6.6018!4d3.3515!16s',
  'https://www.google.com/maps/search/?api=1&query=6.6018%2C3.3515',
  'Find us at maps.google.com/?q=6.6018,+3.3515',
  'https://maps.apple.com/?ll=6.6018,3.3515&q=Shop',
  'https://www.openstreetmap.org/?mlat=6.6018&mlon=3.3515#map=12/6.5/3.4',
  'https://www.openstreetmap.org/#map=17/6.6018/3.3515',
  'https://www.bing.com/maps?cp=6.6018%7E3.3515&lvl=16',
])('%j is read as Ikeja', (text) => {
  expect(parseCoordinates(text)).toEqual({ point: { lat: 6.6018, lng: 3.3515 } });
});

test.each([
  ['51.550249, −0.132918', 51.550249, -0.132918],
  ['–16,8 –179,995', -16.8, -179.995],
  ['33.9° S, 70.6° W', -33.9, -70.6],
  ['14° 42′ N, 17° 27′ O', 14.7, -17.45],
  ["-0°30' -78°30'", -0.5, -78.5],
  ['0, 32.5', 0, 32.5],
  ['[120.98, 14.6]', 14.6, 120.98],
])('%j is %d, %d', (text, lat, lng) => {
  expect(parseCoordinates(text)).toEqual({ point: { lat, lng } });
});

test.each([
  ['6,60', 'commas'],
  ['6,60,3', 'commas'],
  ['6.6018 - 3.3515', 'dash'],
  ['[77.209, 28.614]', 'order'],
  ['120.98, 14.6', 'swapped'],
  ['95, 200', 'range'],
  ['https://maps.app.goo.gl/Xy12', 'link'],
  ['geo:0,0?q=Allen+Avenue', 'link'],
  ['6.6018', 'unreadable'],
  [', 3.3515', 'unreadable'],
  ['6.6, 3.3, 40', 'unreadable'],
  ['6.6N 3.3S', 'unreadable'],
  ["6°75' N 3°21' E", 'unreadable'],
  ['12 Allen Avenue, flat 3', 'unreadable'],
])('%j is refused as %s', (text, problem) => {
  expect(parseCoordinates(text)).toEqual({ problem });
});

test('shown coordinates read back as the same point', () => {
  const degrees = (max) => fc.integer({ min: -max * 1e6, max: max * 1e6 }).map((n) => n / 1e6);
  fc.assert(
    fc.property(degrees(90), degrees(180), (lat, lng) => {
      expect(parseCoordinates(formatCoordinates({ lat, lng }))).toEqual({ point: { lat, lng } });
    }),
    { seed: 1 },
  );
});

test('any text gives a point on Earth or a problem', () => {
  const unit = fc.constantFrom(...`0159.,;- °'"NSEW[]%@/`);
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 16 }), (text) => {
      const { point, problem } = parseCoordinates(text);
      return Boolean(problem) || (Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('a press on a map dragged past the date line has a real longitude', () => {
  expect(fromLngLat([180.005, -16.8])).toEqual({ lat: -16.8, lng: -179.995 });
});

test('a stored point is shown with few enough decimals to fit its field', () => {
  expect(formatCoordinates({ lat: 6.609685289717296, lng: 3.3594381146067462 })).toBe(
    '6.609685, 3.359438',
  );
});

describe('plus codes', () => {
  const POINT = { lat: 6.601812, lng: 3.376562 };

  test.each(['6FR5J92G+PJ', ' 6fr5j92g+pj ', 'https://plus.codes/6FR5J92G%2BPJ'])(
    '%j is read as its point',
    (text) => expect(parseCoordinates(text)).toEqual({ point: POINT }),
  );

  test('a short code is read near its locality', () => {
    const findReference = (locality) => locality === 'lagos' && { lat: 6.45, lng: 3.39 };
    expect(parseCoordinates('J92G+PJ, Lagos', findReference)).toEqual({ point: POINT });
  });

  test('a short code with no known locality asks for one', () => {
    expect(parseCoordinates('J92G+PJ')).toEqual({ problem: 'shortCode' });
  });

  test('the 11-digit code of any point is read to within 3 m, in full or short form', () => {
    // Off the cells' edges, where `encode` can round to the wrong cell.
    const degrees = (max) =>
      fc.integer({ min: -max * 1e5, max: max * 1e5 }).map((n) => (n + 0.01) / 1e5);
    fc.assert(
      fc.property(degrees(85), degrees(179), fc.constantFrom(0, 4), (lat, lng, omittedCount) => {
        const code = encode({ latitude: lat, longitude: lng }, 11).slice(omittedCount);
        fc.pre(/[A-Z]/.test(code));
        const { point } = parseCoordinates(code, () => ({ lat: lat + 0.2, lng: lng - 0.2 }));
        expect(metresBetween(point, { lat, lng })).toBeLessThanOrEqual(3);
      }),
      { seed: 1 },
    );
  });
});
