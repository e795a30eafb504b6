import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useFormat } from '../../hooks/useFormat';

/** Warns of the boosts that buyers would stop seeing without a branch. */
export function DependentBoostsNotice({ boosts: { count, items } }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (count === 0) return null;
  const lines = items.map(({ title, boostedUntil }) =>
    t('business.boostWarning.item', { title, date: format.dateTime(boostedUntil) }),
  );
  const text = [t('business.boostWarning.branch', { count }), ...lines].join('\n');
  return <Notice tint="orange" icon="flash" text={text} />;
}
