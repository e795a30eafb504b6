import fc from 'fast-check';
import { BAND_M, metresBetween, pointAt } from '@askaround/common/distance';
import { TOUCH_SIZE } from '../../src/constants/theme';
import { fromLngLat } from '../../src/utils/coordinates';
import {
  groupPins,
  getOffset,
  ORIGIN_DOT_PX,
  getRingRadii,
  buildRingsShape,
  zoomToScale,
  getScaleToFit,
  scaleToZoom,
} from '../../src/utils/mapGeometry';

const check = (...parts) => fc.assert(fc.property(...parts), { seed: 1 });
const whole = (min, max) => fc.integer({ min, max });

const origins = fc.oneof(
  fc.record({ lat: whole(-85, 85), lng: whole(-180, 180) }),
  fc.constantFrom({ lat: -16.8, lng: 179.995 }, { lat: 89.99, lng: 0 }, { lat: 0, lng: 0 }),
);
const trips = fc.tuple(fc.oneof(whole(0, 3000), whole(0, 100_000)), whole(0, 359));
const manyTrips = fc.array(trips, { maxLength: 60, size: 'max' });
const scales = whole(1, 2000);

/** The centre of a pin's touch target, in pixels east and north of `origin`. */
function getPinCentre(origin, pin, scale) {
  const { east, north } = getOffset(origin, pin.rows[0].branch);
  const shift = pin.anchor === 'top' ? -TOUCH_SIZE / 2 : TOUCH_SIZE / 2;
  return { x: east / scale, y: north / scale + shift };
}

test('a pin is drawn at its true distance and bearing', () => {
  check(origins, trips, (origin, [metres, bearing]) => {
    const { east, north } = getOffset(origin, pointAt(origin, metres, bearing));
    expect(east).toBeCloseTo(metres * Math.sin((bearing * Math.PI) / 180), 0);
    expect(north).toBeCloseTo(metres * Math.cos((bearing * Math.PI) / 180), 0);
  });
});

test('the first view holds every pin and the first ring', () => {
  check(origins, manyTrips, whole(280, 500), whole(200, 700), (origin, list, width, height) => {
    const points = list.map((trip) => pointAt(origin, ...trip));
    const scale = getScaleToFit(origin, points, { width, height });
    expect(getRingRadii(0, scale)[0] / scale).toBeLessThan(Math.hypot(width, height) / 2);
    return points
      .map((point) => getOffset(origin, point))
      .every(
        ({ east, north }) =>
          Math.abs(east) / scale < width / 2 && Math.abs(north) / scale < height / 2,
      );
  });
});

test('each row is on exactly one pin, in list order, and no two pins overlap', () => {
  const getWidth = (rows) => (rows.length > 1 ? 100 : 50 + (rows[0].rank % 4) * 25);
  check(origins, manyTrips, scales, (origin, list, scale) => {
    const rows = list.map((trip, rank) => ({ rank, branch: pointAt(origin, ...trip) }));
    const pins = groupPins(origin, rows, scale, getWidth);

    expect(pins.flatMap((pin) => pin.rows).sort((a, b) => a.rank - b.rank)).toEqual(rows);
    const boxes = pins.map((pin) => {
      expect(pin.rows).toEqual(rows.filter((row) => pin.rows.includes(row)));
      return { ...getPinCentre(origin, pin, scale), half: getWidth(pin.rows) / 2 };
    });
    const apart = (a, b) =>
      Math.abs(a.x - b.x) > a.half + b.half - 0.01 || Math.abs(a.y - b.y) > TOUCH_SIZE - 0.01;
    return boxes.every((box, index) => boxes.slice(0, index).every((other) => apart(box, other)));
  });
});

test('no pin covers the horizontal diameter of the origin dot', () => {
  check(origins, manyTrips, scales, (origin, list, scale) => {
    const rows = list.map((trip) => ({ branch: pointAt(origin, ...trip) }));
    return groupPins(origin, rows, scale, () => 80).every((pin) => {
      const { x, y } = getPinCentre(origin, pin, scale);
      return Math.abs(x) >= (pin.width + ORIGIN_DOT_PX) / 2 || Math.abs(y) >= TOUCH_SIZE / 2;
    });
  });
});

test('pins that overlap from afar part when zoomed in', () => {
  const origin = { lat: 6.6, lng: 3.35 };
  const rows = [1000, 1300].map((metres) => ({ branch: pointAt(origin, metres, 0) }));
  expect(groupPins(origin, rows, 20, () => 80)).toHaveLength(1);
  expect(groupPins(origin, rows, 5, () => 80)).toHaveLength(2);
});

test('rings lie on band edges and pass the farthest row', () => {
  expect(getRingRadii(3400, 24)).toEqual([2000, 4000, 6000]);
  check(whole(0, 100_000), whole(1, 80_000), (reach, scale) => {
    const rings = getRingRadii(reach, scale);
    return (
      rings.every((metres) => metres < BAND_M || metres % BAND_M === 0) && rings.at(-1) > reach
    );
  });
});

test('results within a few streets open apart, among finer rings', () => {
  const origin = { lat: 40.75, lng: -73.99 };
  const rows = [0, 90, 180, 270].map((bearing) => ({ branch: pointAt(origin, 200, bearing) }));
  const scale = getScaleToFit(
    origin,
    rows.map((row) => row.branch),
    { width: 390, height: 540 },
  );
  expect(groupPins(origin, rows, scale, () => 80)).toHaveLength(4);
  expect(getRingRadii(200, scale).slice(0, 3)).toEqual([100, 200, 300]);
  expect(getRingRadii(1200, 10)).toEqual([1000, 2000, 4000]);
});

test('a ring keeps its distance all the way round', () => {
  check(origins, whole(1, 50), (origin, bands) => {
    const [outline] = buildRingsShape(origin, [bands * BAND_M]).coordinates;
    return outline.every((point) => metresBetween(origin, fromLngLat(point)) === bands * BAND_M);
  });
});

test('a ring crosses the date line without a jump', () => {
  const [outline] = buildRingsShape({ lat: -16.8, lng: 179.995 }, [2000]).coordinates;
  const longitudes = outline.map(([lng]) => lng);
  expect(Math.max(...longitudes) - Math.min(...longitudes)).toBeLessThan(0.04);
});

test('zoom levels follow the Web Mercator scale of 512 px tiles', () => {
  expect(zoomToScale(12, 0)).toBeCloseTo(19.1, 1);
  expect(scaleToZoom(9.55, 60)).toBeCloseTo(12, 2);
});
