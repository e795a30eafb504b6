export const EARTH_RADIUS_M = 6_371_008.8;
export const BAND_M = 2000;

const RADIANS = Math.PI / 180;

/** Haversine distance between two `{lat, lng}` points, in whole metres. */
export function metresBetween(from, to) {
  const h =
    Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2 +
    Math.cos(from.lat * RADIANS) *
      Math.cos(to.lat * RADIANS) *
      Math.sin(((to.lng - from.lng) * RADIANS) / 2) ** 2;
  return Math.round(2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, h))));
}

export const bandOf = (metres) => Math.floor(metres / BAND_M);

/** The point `metres` away from `from` along a compass bearing in degrees. */
export function pointAt(from, metres, bearing) {
  const arc = metres / EARTH_RADIUS_M;
  const [startLat, heading] = [from.lat * RADIANS, bearing * RADIANS];
  const lat = Math.asin(
    Math.sin(startLat) * Math.cos(arc) + Math.cos(startLat) * Math.sin(arc) * Math.cos(heading),
  );
  const turn = Math.atan2(
    Math.sin(heading) * Math.sin(arc) * Math.cos(startLat),
    Math.cos(arc) - Math.sin(startLat) * Math.sin(lat),
  );
  return { lat: lat / RADIANS, lng: ((from.lng + turn / RADIANS + 540) % 360) - 180 };
}
