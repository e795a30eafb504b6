import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';

export function useChatWording() {
  const { t } = useTranslation();
  const format = useFormat();
  const formatTime = (value) => format.date(value, 'p');

  function formatDay(value) {
    if (isToday(value)) return t('chat.today');
    if (isYesterday(value)) return t('chat.yesterday');
    return format.date(value, isThisYear(value) ? 'd MMM' : 'PP');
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
    formatTimeOrDay: (value) => (isToday(value) ? formatTime : formatDay)(value),
    getOtherParty,
  };
}
