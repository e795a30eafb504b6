import { decode, expand } from 'pluscodes';
import { roundPoint } from './coordinates';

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
// A full plus code has eight digits before the "+". Maps apps show four, followed by a locality.
const PLUS_CODE =
  /(?:^|[^\da-z])((?:[2-9cfghjmpqrvwx]{4}){1,2}\+[2-9cfghjmpqrvwx]{2,7})(?![\da-z])(.*)/;
const SHORT_PLUS_CODE_LENGTH = 7;
const LATITUDE_LABEL = /\blat(?:itude)?\b\.?/;
const LONGITUDE_LABEL = /\b(?:lng|lon|long|longitude)\b\.?/;
const COMPASS_WORD = /north|south|east|west|nord|sud|ouest|est/g;

const normalizeText = (text) =>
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

function readPlusCode(text, findReference) {
  const [, match, locality] = PLUS_CODE.exec(text) ?? [];
  // Decimals such as "6.6258+33.3515" match too, but have no letter.
  if (!match || !/[a-z]/.test(match)) return null;

  let code = match.toUpperCase();
  if (code.indexOf('+') < 8) {
    const reference = findReference?.(locality.replace(/^[\s,+]+/, ''));
    if (!reference) return { problem: 'shortCode' };
    const prefix = code.slice(0, SHORT_PLUS_CODE_LENGTH);
    // `expand` accepts only two digits after the "+".
    const expanded = expand(prefix, { latitude: reference.lat, longitude: reference.lng });
    code = expanded + code.slice(SHORT_PLUS_CODE_LENGTH);
  }
  const { latitude, longitude } = decode(code);
  return latitude <= 90 ? toResult(latitude, longitude) : { problem: 'unreadable' };
}

/**
 * Reads pasted coordinates, a map link or a plus code. `findReference(locality)` gives a point near
 * a short plus code. Returns `{point}`, or a `{problem}` of `unreadable`, `commas`, `dash`, `order`,
 * `swapped`, `range`, `link` or `shortCode`.
 */
export function parseCoordinates(pasted, findReference) {
  const text = normalizeText(pasted);
  if (!LINK.test(text)) return readPlusCode(text, findReference) ?? readAngles(text);
  const result = readLink(text);
  return result.point ? result : (readPlusCode(text, findReference) ?? result);
}
