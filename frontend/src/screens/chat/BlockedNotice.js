import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorNotice, Notice } from '../../components/Notice';
import { useConfirm } from '../../hooks/usePrompts';
import { useBlocking } from './useBlocking';

/** Replaces the message box during a block. */
export function BlockedNotice({ conversation, name }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { action, cancellableOrderCount: count } = useBlocking(conversation);
  const { blockedByMe } = conversation;

  async function confirmCancellation() {
    const isConfirmed = await confirm({
      title: t('chat.cancelOrders', { count }),
      text: t('orders.cancel.text'),
      action: t('chat.confirmCancelOrders'),
      dismiss: t('common.back'),
      danger: true,
    });
    if (isConfirmed) action.run({ blocked: true, cancelOrders: true });
  }

  return (
    <>
      <ErrorNotice {...action} />
      <Notice
        tint="grey"
        icon="ban"
        text={t(blockedByMe ? 'chat.blockedByMe' : 'chat.blockedByOther', { name })}
        action={
          blockedByMe && { label: t('chat.unblock'), onPress: () => action.run({ blocked: false }) }
        }
      />
      {blockedByMe && count > 0 && (
        <Button
          kind="danger"
          label={t('chat.cancelOrders', { count })}
          busy={action.busy}
          onPress={confirmCancellation}
        />
      )}
    </>
  );
}
