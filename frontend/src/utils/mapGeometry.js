// What the street maps and the drawing share. A `scale` is in metres per pixel, and an `offset`
// is `{east, north}` in metres from the buyer.
import clamp from 'lodash/clamp';
import range from 'lodash/range';
import { BAND_M, EARTH_RADIUS_M, metresBetween, pointAt } from '@askaround/common/distance';
import { TOUCH_SIZE } from '../constants/theme';
import { roundPoint, toLngLat } from './coordinates';

const RADIANS = Math.PI / 180;
const SCALES = [0.5, 2000];
const EDGE_PX = 60;
const RING_GAP_PX = 28;
const BANDS_PER_RING = [1, 2, 5, 10, 25, 50];
const FINE_RING_GAP_PX = 60;
const FINE_STEPS_M = [100, 250, 500, 1000];
const MIN_VIEW_M = 150;
const MAPBOX_TILE_PX = 512;

export const ORIGIN_DOT_PX = 20;

/** Keeps the true distance and bearing, so a pin is always inside the ring of its band. */
export function getOffset(origin, point) {
  const [from, to] = [origin.lat * RADIANS, point.lat * RADIANS];
  const turn = (point.lng - origin.lng) * RADIANS;
  const bearing = Math.atan2(
    Math.sin(turn) * Math.cos(to),
    Math.cos(from) * Math.sin(to) - Math.sin(from) * Math.cos(to) * Math.cos(turn),
  );
  const metres = metresBetween(origin, point);
  return { east: metres * Math.sin(bearing), north: metres * Math.cos(bearing) };
}

export const NO_OFFSET = { east: 0, north: 0 };

/** The inverse of `getOffset`. */
export const getPointAtOffset = (origin, { east, north }) =>
  roundPoint(pointAt(origin, Math.hypot(east, north), Math.atan2(east, north) / RADIANS));

export const clampScale = (scale) => clamp(scale, ...SCALES);

/** The closest view around the buyer that holds every point, and the streets next door. */
export function getScaleToFit(origin, points, { width, height }) {
  const [across, up] = [width, height].map((side) => Math.max(side / 2 - EDGE_PX, EDGE_PX));
  const needs = points
    .map((point) => getOffset(origin, point))
    .map(({ east, north }) => Math.max(Math.abs(east) / across, Math.abs(north) / up));
  return clampScale(Math.max(MIN_VIEW_M / (Math.min(across, up) + EDGE_PX / 2), ...needs));
}

/**
 * Ring radii on band edges, out past `reachM`. Far out, some are skipped to stay readable. Close
 * in, where no band's edge may be in view, finer rings inside the first give the map its scale.
 */
export function getRingRadii(reachM, scale) {
  const gap = RING_GAP_PX * clampScale(scale);
  const step = BAND_M * BANDS_PER_RING.find((bands) => bands * BAND_M >= gap);
  const edges = range(1, Math.floor(reachM / step) + 3).map((count) => count * step);
  const fineStep = FINE_STEPS_M.find((metres) => metres >= FINE_RING_GAP_PX * scale);
  return fineStep ? [...range(fineStep, BAND_M, fineStep), ...edges] : edges;
}

/** The rings as GeoJSON. Longitudes run on past 180, so a ring crosses the date line whole. */
export function buildRingsShape(origin, rings) {
  const outline = (metres) =>
    range(0, 361, 4).map((bearing) => {
      const { lat, lng } = pointAt({ lat: origin.lat, lng: 0 }, metres, bearing);
      return toLngLat({ lat, lng: origin.lng + lng });
    });
  return { type: 'MultiLineString', coordinates: rings.map(outline) };
}

/**
 * The `anchor` of a pin, and its `centre` in pixels east and north of the origin. A pin is drawn
 * above its point, or below it (anchor "top") where it would otherwise cover the origin dot.
 */
function layOutPin({ east, north }, width, scale) {
  const [x, y] = [east / scale, north / scale];
  const coversOrigin =
    Math.abs(x) < (width + ORIGIN_DOT_PX) / 2 && y < 0 && -y < TOUCH_SIZE + ORIGIN_DOT_PX / 2;
  return coversOrigin
    ? { anchor: 'top', centre: { x, y: y - TOUCH_SIZE / 2 } }
    : { anchor: 'bottom', centre: { x, y: y + TOUCH_SIZE / 2 } };
}

/**
 * Groups rows into pins that don't overlap at this scale. A pin stands on the branch of its
 * best-ranked row and keeps its rows in the list's order. `getWidth(rows)` is its width in pixels.
 */
export function groupPins(origin, rows, scale, getWidth) {
  const offsets = rows.map((row) => getOffset(origin, row.branch));
  const buildPin = (ranks) => {
    const members = ranks.sort((a, b) => a - b).map((rank) => rows[rank]);
    const width = getWidth(members);
    return { ranks, rows: members, width, ...layOutPin(offsets[ranks[0]], width, scale) };
  };
  const overlap = (a, b) =>
    Math.abs(a.centre.x - b.centre.x) < (a.width + b.width) / 2 &&
    Math.abs(a.centre.y - b.centre.y) < TOUCH_SIZE;

  const pins = [];
  // Merging changes a pin's label, and the wider pin may then touch another.
  function addPin(pin) {
    const index = pins.findIndex((other) => overlap(pin, other));
    if (index < 0) pins.push(pin);
    else addPin(buildPin([...pins.splice(index, 1)[0].ranks, ...pin.ranks]));
  }
  rows.forEach((_, rank) => addPin(buildPin([rank])));
  return pins.sort((a, b) => a.ranks[0] - b.ranks[0]);
}

const getScaleAtZoomZero = (lat) =>
  (2 * Math.PI * EARTH_RADIUS_M * Math.cos(lat * RADIANS)) / MAPBOX_TILE_PX;

export const scaleToZoom = (scale, lat) => Math.max(0, Math.log2(getScaleAtZoomZero(lat) / scale));
export const zoomToScale = (zoom, lat) => getScaleAtZoomZero(lat) / 2 ** zoom;
