import { format } from 'date-fns/format';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { parseISO } from 'date-fns/parseISO';
import memoize from 'lodash/memoize';

// Getters, so that only the locale in use is evaluated.
const DATE_LOCALE_GETTERS = { en: () => enGB, fr: () => fr };

const numberFormat = memoize((language) => new Intl.NumberFormat(language));

// parseISO keeps a plain day, such as 2027-03-01, on that day in every time zone.
const toDate = (value) => (typeof value === 'string' ? parseISO(value) : value);

export const formatNumber = (number, language) => numberFormat(language).format(number);

/** Rounds down, so that a distance never contradicts its band: 1,990 m reads "1.9 km". */
export const formatDistance = (metres, language) =>
  metres < 1000
    ? `${metres}\u00a0m`
    : `${formatNumber(Math.floor(metres / 100) / 10, language)}\u00a0km`;

export const formatDate = (value, pattern, language) =>
  format(toDate(value), pattern, { locale: DATE_LOCALE_GETTERS[language]() });

/** How far a moment is from now, such as "5 days". */
export const formatSpan = (value, language, options) =>
  formatDistanceToNowStrict(toDate(value), { locale: DATE_LOCALE_GETTERS[language](), ...options });
