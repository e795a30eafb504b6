const DAY_NAMES = [
  'mondays?|mon?|lundis?|lun?',
  'tuesdays?|tues?|tu|mardis?|mar?',
  'wednesdays?|weds?|we|mercredis?|mer?',
  'thursdays?|thurs?|thu?|jeudis?|jeu?',
  'fridays?|fri?|vendredis?|ven?',
  'saturdays?|sat?|samedis?|sam',
  'sundays?|sun?|dimanches?|dim?',
];
const DAY_PATTERNS = DAY_NAMES.map((names) => new RegExp(`^(?:${names})$`));

const WORD_END = '(?![a-z])';
const DAY = `(${DAY_NAMES.join('|')})${WORD_END}\\.?`;
const RANGE_MARK = ' ?(?:-|to|till?|until|through|thru|au|a) ?';
const TIME = '(\\d{1,2}(?:[:.]?\\d\\d| ?h(?: ?\\d\\d)?)?(?: ?(?:[ap]m|hrs))?)';

const findDayIndex = (name) => DAY_PATTERNS.findIndex((pattern) => pattern.test(name));

/** Day indexes from `first` to `last` inclusive, wrapping past Sunday. */
const createDayRange = (first, last) => ({
  days: Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, step) => (first + step) % 7),
});

function parseDayRange(firstName, lastName) {
  const [first, last] = [firstName, lastName].map(findDayIndex);
  // "Monday to Monday" is the whole week.
  return first === last ? createDayRange(0, 6) : createDayRange(first, last);
}

// Tried in order at each position. A rule that returns no token skips its text.
const RULES = [
  [`${DAY}${RANGE_MARK}${DAY}`, parseDayRange],
  [DAY, (name) => ({ days: [findDayIndex(name)] })],
  [
    'daily|every ?day|all week|7 days(?: a week)?|tous les jours|7 ?(?:j|jours)? ?(?:/|sur) ?7',
    () => createDayRange(0, 6),
  ],
  ['week ?days|en semaine', () => createDayRange(0, 4)],
  ['week-?ends?', () => createDayRange(5, 6)],
  [
    '24 ?(?:h|heures)? ?(?:/|sur) ?24h?|24 ?[/x-] ?7(?!\\d)|24 ?(?:hours?|hrs?|heures|h)|always open|all day and night',
    () => ({ times: ['00:00', '24:00'], isAllDay: true }),
  ],
  [`${TIME}${RANGE_MARK}${TIME}(?!\\d)`, (opens, closes) => ({ times: [opens, closes] })],
  // OpenStreetMap's "closed on public holidays", which leaves the weekly schedule as it is.
  ['(?<=; ?)ph (?:off|closed)', () => null],
  [`(?:closed|off|ferme|except|sauf)${WORD_END}`, () => ({ isClosed: true })],
  [`(?:open|ouvert|from|on|and|et|du|de|les?)${WORD_END}|[ ,;:.&/|·()]`, () => null],
].map(([source, createToken]) => ({ pattern: new RegExp(source, 'y'), createToken }));

const normalizeText = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(/[\p{Pd}−~]/gu, '-')
    .replace(/\s+/g, ' ')
    .replace(/([ap])\.m\b\.?/g, '$1m')
    .replace(/(?:12 ?|\b)(?:noon|midday|midi)\b/g, '12pm')
    .replace(/(?:12 ?|\b)(?:midnight|minuit)\b/g, '12am');

function matchRule(text, position) {
  for (const { pattern, createToken } of RULES) {
    pattern.lastIndex = position;
    const match = pattern.exec(text);
    if (match) return { token: createToken(...match.slice(1)), end: pattern.lastIndex };
  }
  return null;
}

/**
 * Splits typed hours into `{days}`, `{times, isAllDay?}` and `{isClosed}` tokens. Returns null if
 * any part is unrecognised, since it may qualify the rest, as "by appointment" does.
 */
export function tokenizeHours(typed) {
  const text = normalizeText(typed);
  const tokens = [];
  let position = 0;
  while (position < text.length) {
    const match = matchRule(text, position);
    if (!match) return null;
    if (match.token) tokens.push(match.token);
    position = match.end;
  }
  return tokens;
}
