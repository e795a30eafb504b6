import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, TextButton } from '../../components/Button';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useOrderQuery } from '../../services/ordersApi';
import { getCurrentLeg } from '../../utils/orders';
import { unlessGone } from '../../utils/queries';
import { CancelOrderButton } from './CancelOrderButton';
import { CourierPicker } from './CourierPicker';
import { Handoff, OpenCode } from './Handoff';
import { OrderBranch } from './OrderBranch';
import { OrderCard } from './OrderCard';
import { OrderDetails } from './OrderDetails';
import { OrderNotice } from './OrderNotice';
import { TakeBackButton } from './TakeBackButton';
import { Timeline } from './Timeline';

function HandoffsSection({ order }) {
  const { t } = useTranslation();
  const [isPicking, setPicking] = useState(false);
  const canReroute = order.role === 'owner' && order.isOpen;
  const action = canReroute && (
    <TextButton icon="bicycle" label={t('orders.picker.title')} onPress={() => setPicking(true)} />
  );
  return (
    <Section title={t('orders.handoffs')} action={action}>
      <Timeline order={order} />
      {canReroute && order.status === 'in_transit' && <TakeBackButton order={order} />}
      {canReroute && isPicking && <CourierPicker order={order} onClose={() => setPicking(false)} />}
    </Section>
  );
}

export function OrderScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useOrderQuery({ ...route.params });
  // A courier who is unassigned gets `not_found`, and must lose the cached order's actions.
  const order = unlessGone(query);
  const currentLeg = order && getCurrentLeg(order);
  const [code, setCode] = useState(null);

  const chatButton = order?.buyer && order.business && order.role !== 'courier' && (
    <IconButton
      icon="chatbubble-outline"
      tone="onBrand"
      label={t(`orders.chatAs.${order.role}`)}
      onPress={() => navigation.navigate('Chat', { orderId: order.id })}
    />
  );

  return (
    <Screen
      title={t('orders.order')}
      action={chatButton}
      footer={
        currentLeg && (
          <Handoff key={currentLeg.id} order={order} leg={currentLeg} onCode={setCode} />
        )
      }
    >
      <Loaded query={query}>
        {(loaded) => (
          <>
            <OrderCard order={loaded} />
            <OrderNotice order={loaded} />
            <HandoffsSection order={loaded} />
            <OrderDetails order={loaded} />
            {loaded.branch && <OrderBranch branch={loaded.branch} business={loaded.business} />}
            <CancelOrderButton order={loaded} />
          </>
        )}
      </Loaded>
      {order && code && <OpenCode order={order} code={code} onClose={() => setCode(null)} />}
    </Screen>
  );
}
