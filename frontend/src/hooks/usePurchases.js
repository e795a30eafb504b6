import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useTopUpMutation } from '../services/creditsApi';
import { useAction } from './useAction';
import { useToast } from './usePrompts';
import { useServices } from './useServices';
import { useMe } from './useSession';
import { useSocketEvent } from './useSocket';

/*
 * The billing interface, which the entry point hands in where there is a store:
 *
 * - `store`: its name, as the API knows it
 * - `prices(packIds)`: resolves to each pack's price as text, by id
 * - `buy(packId, accountId)`: resolves to `{status: 'paid', purchase}`, or a status of
 *   "pending" or "cancelled"
 * - `unfinished()`: resolves to the purchases that are paid and not finished
 * - `watch(onPaid)`: reports purchases that are paid outside `buy`; returns how to stop
 *
 * A purchase is `{packId, receipt, finish()}`.
 */

/** Has a paid purchase credited. Until then it stays unfinished, so the store offers it again. */
function useRedeem() {
  const { t } = useTranslation();
  const { billing } = useServices();
  const toast = useToast();
  const [topUp] = useTopUpMutation();

  return async ({ packId, receipt, finish }) => {
    const { data: line, error } = await topUp({ packId, store: billing.store, receipt });
    // On Android, finishing fails when the server has consumed the purchase first.
    if (line || error.code === 'already_credited') await finish().catch(() => {});
    if (error) throw error;
    toast(t('credits.added', { credits: line.amount }));
  };
}

/** Two actions, so that retrying a failed `crediting` never opens the payment sheet again. */
export function useCheckout() {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { id: accountId } = useMe();
  const toast = useToast();
  const crediting = useAction(useRedeem());
  const paying = useAction(async (packId) => {
    const { status, purchase } = await billing.buy(packId, accountId).catch((cause) => {
      throw new Error(t('credits.storeFailed'), { cause });
    });
    if (status === 'pending') toast(t('credits.paymentPending'));
    if (status === 'paid') await crediting.run(purchase);
  });
  return { paying, crediting };
}

/** Credits what was paid while the app was closed or cut off. A failure waits for the next try. */
export function useUnfinishedPurchases() {
  const { billing } = useServices();
  const redeem = useRedeem();
  const redeemAll = (purchases) => Promise.allSettled(purchases.map(redeem));
  const resume = useAction(async () => billing && redeemAll(await billing.unfinished()));

  const onStart = useEffectEvent(resume.run);
  const onPaid = useEffectEvent((purchase) => redeemAll([purchase]));
  useEffect(() => {
    onStart();
    return billing?.watch((purchase) => onPaid(purchase));
  }, [billing]);
  useSocketEvent('connect', resume.run);
}
