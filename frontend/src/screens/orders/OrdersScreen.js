import { ORDER_STATUSES } from '@askaround/common/schemas/orders';
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { space } from '../../constants/theme';
import { useMemberships } from '../../hooks/useMemberships';
import { useBusinessId } from '../../hooks/useSession';
import { useDueDeliveries } from '../../hooks/useWaitingOrders';
import { useOrdersInfiniteQuery } from '../../services/ordersApi';
import { InvitationCard } from './InvitationCard';
import { OrderCard } from './OrderCard';
import { OrdersHeader } from './OrdersHeader';

const NEXT_TAB = { buyer: 'Home', owner: 'Demand' };

function StatusFilter(choice) {
  const { t } = useTranslation();
  const options = [
    { value: undefined, label: t('orders.all') },
    ...ORDER_STATUSES.map((value) => ({ value, label: t(`orders.status.${value}`) })),
  ];
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      <ChipGroup wrap={false} label={t('orders.statusFilter')} options={options} {...choice} />
    </ScrollView>
  );
}

const OrderRow = memo(function OrderRow({ order }) {
  const navigation = useNavigation();
  const openOrder = () => navigation.navigate('Order', { orderId: order.id });
  return <OrderCard order={order} onPress={openOrder} />;
});

export function OrdersScreen({ navigation }) {
  const { t } = useTranslation();
  const businessId = useBusinessId();
  const { invitations, isCourier } = useMemberships();
  const [chosenRole, setChosenRole] = useState();
  const [status, setStatus] = useState();
  const hasDeliveries = useDueDeliveries() > 0;
  if (hasDeliveries && !businessId && !chosenRole) setChosenRole('courier');

  const roles = [businessId ? 'owner' : 'buyer', ...(isCourier ? ['courier'] : [])];
  const role = roles.includes(chosenRole) ? chosenRole : roles[0];
  const query = useOrdersInfiniteQuery({ role, status, ...(role === 'owner' && { businessId }) });

  const header = (
    <>
      {invitations.map((invitation) => (
        <InvitationCard
          key={invitation.id}
          invitation={invitation}
          onAccepted={() => setChosenRole('courier')}
        />
      ))}
      <StatusFilter value={status} onChange={setStatus} />
    </>
  );

  const empty = status ? (
    <EmptyState icon="receipt" title={t(`orders.noneWith.${status}`)}>
      <Button kind="secondary" label={t('orders.showAll')} onPress={() => setStatus(undefined)} />
    </EmptyState>
  ) : (
    <EmptyState
      icon={role === 'courier' ? 'bicycle' : 'receipt'}
      title={t(`orders.empty.${role}.title`)}
      text={t(`orders.empty.${role}.text`)}
    >
      {NEXT_TAB[role] && (
        <Button
          label={t(`orders.empty.${role}.action`)}
          onPress={() => navigation.navigate(NEXT_TAB[role])}
        />
      )}
    </EmptyState>
  );

  return (
    <Screen
      scroll={false}
      header={<OrdersHeader role={role} roles={roles} onChange={setChosenRole} />}
    >
      <PagedList
        query={query}
        header={header}
        empty={empty}
        renderItem={({ item }) => <OrderRow order={item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.lg },
  chips: { paddingHorizontal: space.lg },
});
