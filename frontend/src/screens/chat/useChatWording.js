import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { subDays } from 'date-fns/subDays';
import { useTranslation } from 'react-i18next';
import { useCurrentDay } from '../../hooks/useCurrentMinute';
import { useFormat } from '../../hooks/useFormat';

export function useChatWording() {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useCurrentDay();
  const formatTime = (value) => format.date(value, 'p');

  function formatDay(value) {
    if (isSameDay(value, today)) return t('chat.today');
    if (isSameDay(value, subDays(today, 1))) return t('chat.yesterday');
    return format.date(value, isSameYear(value, today) ? 'd MMM' : 'PP');
  }

  /** Who the thread is with. An owner is also told which of their businesses it is about. */
  function getOtherParty({ side, buyer, business }) {
    if (side === 'buyer') return business;
    const about = t('chat.customerOf', { name: business.name });
    return { name: buyer.name || t('common.buyer'), about };
  }

  return {
    formatTime,
    formatDay,
    formatTimeOrDay: (value) => (isSameDay(value, today) ? formatTime : formatDay)(value),
    getOtherParty,
  };
}
