import { COURIERS_PER_ORDER } from '@askaround/common/schemas/orders';
import { useNavigation } from '@react-navigation/native';
import union from 'lodash/union';
import xor from 'lodash/xor';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/Notice';
import { PersonRow } from '../../components/PersonRow';
import { Sheet } from '../../components/Sheet';
import { SheetList } from '../../components/SheetList';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useMembersInfiniteQuery, useSetCouriersMutation } from '../../services/ordersApi';
import { getStops } from '../../utils/orders';
import { itemsOf } from '../../utils/pages';
import { Marker } from './Marker';

const getUserIds = (rows) => rows.map((row) => row.userId);

/** The owner taps couriers in carrying order. Those who have received the order stay first. */
export function CourierPicker({ order, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { businessId } = order;
  const query = useMembersInfiniteQuery({ businessId, status: 'accepted' });
  const members = itemsOf(query.currentData).filter((member) => member.userId !== order.buyerId);

  const planned = getStops(order).filter((stop) => stop.role === 'courier' && stop.userId);
  const carriedIds = getUserIds(planned.filter((stop) => stop.receivedAt));
  const [selectedIds, setSelectedIds] = useState(getUserIds(planned));
  // Drops a selected courier who has since left. A planned one may be on a page not yet loaded.
  const availableIds = getUserIds([...planned, ...members]);
  const userIds = union(
    carriedIds,
    selectedIds.filter((id) => availableIds.includes(id)),
  );

  const [setCouriers] = useSetCouriersMutation();
  const save = useAction(async () => {
    await setCouriers({ orderId: order.id, userIds }).unwrap();
    onClose();
  });

  function openInvitations() {
    onClose();
    navigation.navigate('Couriers', { businessId });
  }

  function renderCourier({ item: { userId, name, email } }) {
    const position = userIds.indexOf(userId) + 1;
    const hasCarried = carriedIds.includes(userId);
    return (
      <PersonRow
        role="checkbox"
        aria-checked={position > 0}
        name={name || email}
        detail={hasCarried ? t('orders.picker.hasCarried') : name && email}
        end={<Marker filled={position > 0} number={position} />}
        disabled={hasCarried || (position === 0 && userIds.length >= COURIERS_PER_ORDER)}
        onPress={() => setSelectedIds(xor(userIds, [userId]))}
      />
    );
  }

  const hasMembers = members.length > 0;
  const footer = hasMembers && (
    <>
      <ErrorNotice {...save} />
      <Button label={t('common.save')} busy={save.busy} onPress={save.run} />
    </>
  );
  return (
    <Sheet tall title={t('orders.picker.title')} onClose={onClose} footer={footer}>
      <SheetList
        query={query}
        items={members}
        renderItem={renderCourier}
        header={
          hasMembers && (
            <Text tone="muted">{t('orders.picker.hint', { limit: COURIERS_PER_ORDER })}</Text>
          )
        }
        empty={
          <EmptyState
            icon="bicycle"
            title={t('orders.couriers.none')}
            text={t('orders.picker.noneText')}
          >
            <Button label={t('orders.picker.invite')} onPress={openInvitations} />
          </EmptyState>
        }
      />
    </Sheet>
  );
}
