import { formatMoney } from '@askaround/common/money';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { formatDate, formatDistance, formatNumber, formatSpan } from '../utils/format';

const MINUTE_MS = 60_000;

/** Amounts, distances and times as the person's language writes them. */
export function useFormat() {
  const {
    t,
    i18n: { language },
  } = useTranslation();
  const localCurrency = useSelector((state) => state.session.user?.currency);
  return useMemo(
    () => ({
      language,
      money: (minor, currency = localCurrency) => formatMoney(minor, currency, language),
      number: (number) => formatNumber(number, language),
      distance: (metres) => formatDistance(metres, language),
      date: (value, pattern = 'PP') => formatDate(value, pattern, language),
      dateTime: (value) => formatDate(value, 'd MMM, p', language),
      left: (value) => t('common.timeLeft', { time: formatSpan(value, language) }),
      ago: (value) =>
        Date.now() - new Date(value) < MINUTE_MS
          ? t('common.justNow')
          : formatSpan(value, language, { addSuffix: true }),
    }),
    [t, language, localCurrency],
  );
}
