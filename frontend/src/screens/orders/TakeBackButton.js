import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/usePrompts';
import { useTakeBackOrderMutation } from '../../services/ordersApi';

export function TakeBackButton({ order }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [takeBackOrder] = useTakeBackOrderMutation();
  const takeBack = useAction(() => takeBackOrder(order).unwrap());

  async function confirmTakeBack() {
    const isConfirmed = await confirm({
      title: t('orders.takeBack.title'),
      text: t('orders.takeBack.text'),
      action: t('orders.takeBack.confirm'),
      dismiss: t('orders.takeBack.dismiss'),
    });
    if (isConfirmed) takeBack.run();
  }

  return (
    <>
      <ErrorNotice {...takeBack} />
      <Button
        kind="secondary"
        icon="arrow-undo-outline"
        label={t('orders.takeBack.action')}
        busy={takeBack.busy}
        onPress={confirmTakeBack}
      />
    </>
  );
}
