const DECIMAL = String.raw`(-?\d+(?:\.\d+)?)`;
const PAIR = String.raw`${DECIMAL}[,~][\s+]*${DECIMAL}`;

// A link can hold both a marked place and the middle of the view, so the marked place comes first.
const LINK_PATTERNS = [
  `.*!3d${DECIMAL}!4d${DECIMAL}`,
  `[?&]m?lat=${DECIMAL}&(?:m?lon|lng)=${DECIMAL}`,
  `[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?${PAIR}`,
  `/(?:place|search)/${PAIR}`,
  `[?&](?:ll|center|cp)=${PAIR}`,
  `(?:@|geo:(?!0,0\\?))${PAIR}`,
  `map=[\\d.]+/${DECIMAL}/${DECIMAL}`,
].map((pattern) => new RegExp(pattern));

const LINK = /:\/\/|geo:|[a-z]\.[a-z]{2,}\//;
const LATITUDE_LABEL = /\blat(?:itude)?\b\.?/;
const LONGITUDE_LABEL = /\b(?:lng|lon|long|longitude)\b\.?/;
const COMPASS_WORD = /north|south|east|west|nord|sud|ouest|est/g;

const tidy = (text) =>
  text
    .replace(/[º˚]/g, '°')
    .replace(/[‘’´`′“”″]/g, "'")
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[−‐-―]/g, '-')
    .replace(/%([2-7][\da-f])/gi, (_, code) => String.fromCharCode(parseInt(code, 16)))
    .toLowerCase()
    .trim();

function toResult(lat, lng) {
  if (Math.abs(lat) <= 90 && Math.abs(lng) <= 180) return { point: roundPoint({ lat, lng }) };
  return { problem: Math.abs(lng) <= 90 && Math.abs(lat) <= 180 ? 'swapped' : 'range' };
}

function readLink(link) {
  const match = LINK_PATTERNS.map((pattern) => pattern.exec(link)).find(Boolean);
  return match ? toResult(Number(match[1]), Number(match[2])) : { problem: 'link' };
}

/** Cuts the text between its two angles, by the clearest sign that it offers. */
function splitAngles(text) {
  if (/[nsewo]/.test(text)) {
    const lettersLead = /^\W*[nsewo]/.test(text);
    const marked = text.replace(/[nsewo]/g, lettersLead ? '#$&' : '$&#');
    return marked.split('#').filter((part) => /\w/.test(part));
  }
  const separated = text.split(/[,;/|]/).filter((part) => /\d/.test(part));
  if (separated.length > 1) return separated;
  if (text.includes('°'))
    return text
      .replace(/(-?[\d.]+\s*°)/g, '#$1')
      .split('#')
      .slice(1);
  const numbers = text.match(/-?[\d.]+/g) ?? [];
  if (numbers.length % 2) return [];
  return [numbers.splice(0, numbers.length / 2).join(' '), numbers.join(' ')];
}

/** Degrees, with optional minutes, seconds and compass letter. NaN if it is not one angle. */
function readAngle(text) {
  const parts = (text.match(/[\d.]+/g) ?? []).map(Number);
  const [degrees, minutes = 0, seconds = 0] = parts;
  const wellFormed = parts.length <= 3 && parts.slice(0, -1).every(Number.isInteger);
  if (!wellFormed || minutes >= 60 || seconds > 60) return NaN;
  // O is the French "ouest".
  return (/[-swo]/.test(text) ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

function readAngles(text) {
  if (/^-?\d+(,\d+){1,2}$/.test(text)) return { problem: 'commas' };
  if (/\d(-|\s+-\s+)\d/.test(text)) return { problem: 'dash' };

  const plain = (/\d\.\d/.test(text) ? text : text.replace(/(\d+),(\d+)/g, '$1.$2'))
    .replace(LATITUDE_LABEL, ';')
    .replace(LONGITUDE_LABEL, ';')
    .replace(COMPASS_WORD, (word) => word[0])
    .replace(/\.(?!\d)/g, ' ');
  if (/[^\d\s.,;:=/|°'"()[\]{}+nsewo-]/.test(plain)) return { problem: 'unreadable' };

  const parts = splitAngles(plain);
  const [first, second] = parts.map(readAngle);
  if (parts.length !== 2 || Number.isNaN(first + second)) return { problem: 'unreadable' };
  const inOrder = (latFirst) => (latFirst ? toResult(first, second) : toResult(second, first));

  const letters = plain.replace(/[^nsewo]/g, '');
  if (letters) {
    const oneOfEach = /^([ns][ewo]|[ewo][ns])$/.test(letters);
    return oneOfEach ? inOrder(/^[ns]/.test(letters)) : { problem: 'unreadable' };
  }
  const [latLabel, lngLabel] = [text.search(LATITUDE_LABEL), text.search(LONGITUDE_LABEL)];
  if (latLabel >= 0 && lngLabel >= 0) return inOrder(latLabel < lngLabel);
  // Square brackets come from map software, some of which puts the longitude first.
  if (text.startsWith('[')) {
    const eitherWay = Math.max(Math.abs(first), Math.abs(second)) <= 90;
    return eitherWay ? { problem: 'order' } : inOrder(Math.abs(first) <= 90);
  }
  return inOrder(true);
}

/**
 * Reads pasted coordinates or a map link. Gives `{point}`, or a `{problem}` of `unreadable`,
 * `commas`, `dash`, `order`, `swapped`, `range` or `link`.
 */
export function parseCoordinates(pasted) {
  const text = tidy(pasted);
  return LINK.test(text) ? readLink(text) : readAngles(text);
}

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
