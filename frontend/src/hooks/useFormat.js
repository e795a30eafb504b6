import { formatMoney, formatPrice } from '@askaround/common/money';
import memoize from 'lodash/memoize';
import { useSelector } from 'react-redux';
import { i18n } from '../services/i18n';
import { formatDate, formatDistance, formatNumber, formatSpan } from '../utils/format';

const getFormatters = memoize(
  (language, localCurrency) => ({
    language,
    money: (minor, currency = localCurrency) => formatMoney(minor, currency, language),
    price: (pricedItem) => formatPrice(pricedItem, language),
    number: (number) => formatNumber(number, language),
    distance: (metres) => formatDistance(metres, language),
    date: (value, pattern = 'PP') => formatDate(value, pattern, language),
    dateTime: (value) => formatDate(value, 'd MMM, p', language),
    left: (value) => i18n.t('common.timeLeft', { time: formatSpan(value, language) }),
  }),
  (...key) => key.join(),
);

const selectFormat = ({ preferences, session }) =>
  getFormatters(preferences.language ?? i18n.language, session.user?.currency);

/** Amounts, distances and times as the person's language writes them. Every row calls this. */
export const useFormat = () => useSelector(selectFormat);
