import { Platform } from 'react-native';

// Fixed notation, because JavaScript prints numbers near zero with an exponent.
const formatDegrees = (degrees) => degrees.toFixed(6);

/** A map link that opens on any device. */
export function buildWebMapUrl(position) {
  const [lat, lng] = [position.lat, position.lng].map(formatDegrees);
  return `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=18/${lat}/${lng}`;
}

/** A link that opens the phone's own maps app at a labelled pin. */
export function buildMapsAppUrl(position, label) {
  const point = [position.lat, position.lng].map(formatDegrees).join(',');
  // Parentheses delimit the label in a geo: URI, and encodeURIComponent keeps them.
  const query = encodeURIComponent(label.replace(/[()]/g, ''));
  if (Platform.OS === 'ios') return `https://maps.apple.com/?ll=${point}&q=${query}`;
  if (Platform.OS === 'android') return `geo:${point}?q=${point}(${query})`;
  return buildWebMapUrl(position);
}
