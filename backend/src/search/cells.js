import { EARTH_RADIUS_M } from '@askaround/common/distance';

const RADIANS = Math.PI / 180;

/** A position as `[x, y, z]` in metres from the Earth's centre, as `point_at` gives it in SQL. */
function toPoint({ lat, lng }) {
  const fromAxis = EARTH_RADIUS_M * Math.cos(lat * RADIANS);
  return [
    fromAxis * Math.cos(lng * RADIANS),
    fromAxis * Math.sin(lng * RADIANS),
    EARTH_RADIUS_M * Math.sin(lat * RADIANS),
  ];
}

/** The `[x, y, z]` cells of a cubic grid that may hold ground within `metres` of a position. */
export function cellsAround(position, metres, size) {
  const [xs, ys, zs] = toPoint(position).map((at) => {
    const slices = [];
    for (let index = Math.floor((at - metres) / size); index * size <= at + metres; index++) {
      const [low, high] = [index * size, (index + 1) * size];
      const [inner, outer] = index < 0 ? [high ** 2, low ** 2] : [low ** 2, high ** 2];
      slices.push({ index, inner, outer, gap: Math.max(low - at, at - high, 0) ** 2 });
    }
    return slices;
  });

  const cells = [];
  for (const x of xs) {
    for (const y of ys) {
      for (const z of zs) {
        const isNear = x.gap + y.gap + z.gap <= metres ** 2;
        const isAboveGround = x.inner + y.inner + z.inner > (EARTH_RADIUS_M + 1) ** 2;
        const isBelowGround = x.outer + y.outer + z.outer < (EARTH_RADIUS_M - 1) ** 2;
        if (isNear && !isAboveGround && !isBelowGround) cells.push([x.index, y.index, z.index]);
      }
    }
  }
  return cells;
}
