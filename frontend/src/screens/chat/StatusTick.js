import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';

const ICONS = {
  pending: 'time-outline',
  sent: 'checkmark',
  read: 'checkmark-done',
  refused: 'alert-circle',
};

/** How far one's own message has got. Each state has its own shape, so none relies on colour. */
export function StatusTick({ status, tone }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t(`chat.status.${status}`)}>
      <Icon name={ICONS[status]} size={16} tone={status === 'refused' ? 'danger' : tone} />
    </View>
  );
}
