import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Fact } from '../Section';

/** What a request says beyond its text: dates, places, a loan's size or a thing to swap. */
export function ExtrasFacts({ extras, currency }) {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = {
    checkIn: format.date,
    checkOut: format.date,
    pickup: String,
    dropoff: String,
    amount: (minor) => format.money(minor, currency),
    termMonths: (count) => t('requests.months', { count }),
    offering: String,
  };
  return Object.keys(wording)
    .filter((name) => extras?.[name])
    .map((name) => (
      <Fact key={name} label={t(`requests.extras.${name}`)} value={wording[name](extras[name])} />
    ));
}

/** A loan offer's terms. Its `price` is the amount lent. */
export function LoanFacts({ price, termMonths, totalRepayable, currency }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Fact label={t('requests.loan.amount')} value={format.money(price, currency)} />
      <ExtrasFacts extras={{ termMonths }} />
      <Fact label={t('requests.loan.repayable')} value={format.money(totalRepayable, currency)} />
    </>
  );
}
