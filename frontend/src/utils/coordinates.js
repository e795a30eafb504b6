/** To six decimals, which is about 10 cm. */
export function roundPoint({ lat, lng }) {
  // Adding zero turns -0 into 0.
  const round = (degrees) => Number(degrees.toFixed(6)) + 0;
  return { lat: round(lat), lng: round(lng) };
}

export function formatCoordinates(point) {
  const { lat, lng } = roundPoint(point);
  return `${lat}, ${lng}`;
}

/** Mapbox and GeoJSON put the longitude first. */
export const toLngLat = ({ lat, lng }) => [lng, lat];

/** A map that was dragged past the date line reports longitudes beyond 180. */
export const fromLngLat = ([lng, lat]) =>
  roundPoint({ lat, lng: lng - 360 * Math.round(lng / 360) });

/** Whether a fix is too loose to say which distance band a seller is in. */
export const isApproximate = ({ accuracyM }) => accuracyM > 500;
