import { useTranslation } from 'react-i18next';
import { Tag } from '../Tag';

export function UnreadTag({ count }) {
  const { t } = useTranslation();
  return count > 0 ? <Tag label={t('notifications.unreadCount', { count })} /> : null;
}
