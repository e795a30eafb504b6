import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, TextButton } from '../../components/Button';
import { Loaded } from '../../components/Loaded';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/usePrompts';
import { useCancelOrderMutation, useOrderQuery } from '../../services/ordersApi';
import { currentLegOf, mayCancel } from '../../utils/orders';
import { unlessGone } from '../../utils/queries';
import { CourierPicker } from './CourierPicker';
import { Handoff, OpenCode } from './Handoff';
import { OrderCard } from './OrderCard';
import { OrderDetails } from './OrderDetails';
import { Timeline } from './Timeline';

function CancelButton({ order }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [cancelOrder] = useCancelOrderMutation();
  const cancel = useAction(() => cancelOrder(order.id).unwrap());

  async function ask() {
    const agreed = await confirm({
      title: t('orders.cancel.title'),
      text: t('orders.cancel.text'),
      action: t('orders.cancel.confirm'),
      dismiss: t('orders.cancel.keep'),
      danger: true,
    });
    if (agreed) cancel.run();
  }

  // The reason stays when a refusal turns out to have taken the button away.
  return (
    <>
      <ErrorNotice {...cancel} />
      {mayCancel(order) && (
        <Button kind="danger" label={t('orders.cancel.action')} busy={cancel.busy} onPress={ask} />
      )}
    </>
  );
}

function Route({ order }) {
  const { t } = useTranslation();
  const [isPicking, setPicking] = useState(false);
  const action = order.role === 'owner' && order.isOpen && (
    <TextButton icon="bicycle" label={t('orders.picker.title')} onPress={() => setPicking(true)} />
  );
  return (
    <Section title={t('orders.handoffs')} action={action}>
      <Timeline order={order} />
      {isPicking && <CourierPicker order={order} onClose={() => setPicking(false)} />}
    </Section>
  );
}

export function OrderScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useOrderQuery({ ...route.params });
  // A courier who is taken off an order loses its actions with it.
  const order = unlessGone(query);
  const due = order && currentLegOf(order);
  const [code, setCode] = useState(null);

  const chat = order?.buyer && order.business && order.role !== 'courier' && (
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
      action={chat}
      footer={due && <Handoff key={due.id} order={order} leg={due} onCode={setCode} />}
    >
      <Loaded query={query}>
        {(loaded) => (
          <>
            <OrderCard order={loaded} />
            <Notice icon="wallet-outline" text={t('orders.payDirectly')} />
            <Route order={loaded} />
            <OrderDetails order={loaded} />
            <CancelButton order={loaded} />
          </>
        )}
      </Loaded>
      {order && code && <OpenCode order={order} code={code} onClose={() => setCode(null)} />}
    </Screen>
  );
}
