import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorNotice, Notice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { useReopenRequestMutation } from '../../services/requestsApi';

/** Says that a matched request's order was cancelled, and offers to reopen the request. */
export function ReopenRequest({ request }) {
  const { t } = useTranslation();
  const [reopenRequest] = useReopenRequestMutation();
  const reopen = useAction(() => reopenRequest(request.id).unwrap());
  return (
    <>
      <Notice tint="gold" text={t(`requests.reopen.cancelledBy.${request.orderCancelledBy}`)} />
      <ErrorNotice {...reopen} />
      <Button label={t('requests.reopen.action')} busy={reopen.busy} onPress={reopen.run} />
    </>
  );
}
