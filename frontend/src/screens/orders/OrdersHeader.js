import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextButton } from '../../components/Button';
import { HeaderBand } from '../../components/Header';
import { HeaderToggle } from '../../components/HeaderToggle';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { TOUCH_SIZE } from '../../constants/theme';
import { useBusinessId } from '../../hooks/useSession';

/** A courier has two `roles` to switch between. Owners and couriers also get a way to each other. */
export function OrdersHeader({ role, roles, onChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const businessId = useBusinessId();
  const link = {
    owner: {
      icon: 'people-outline',
      label: t('orders.couriers.title'),
      onPress: () => navigation.navigate('Couriers', { businessId }),
    },
    courier: {
      icon: 'storefront-outline',
      label: t('orders.memberships.link'),
      onPress: () => navigation.navigate('Memberships'),
    },
  }[role];

  return (
    <HeaderBand>
      <Row spread style={styles.line}>
        <Text variant="title" tone="onBrand" role="heading">
          {t('common.tabs.Orders')}
        </Text>
        {link && <TextButton tone="onBrand" {...link} />}
      </Row>
      {roles.length > 1 && (
        <Row>
          <HeaderToggle
            label={t('orders.lists.label')}
            options={roles.map((value) => ({ value, label: t(`orders.lists.${value}`) }))}
            value={role}
            onChange={onChange}
          />
        </Row>
      )}
    </HeaderBand>
  );
}

const styles = StyleSheet.create({ line: { minHeight: TOUCH_SIZE } });
