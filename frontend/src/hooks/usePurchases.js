import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTopUpMutation } from '../services/creditsApi';
import { useAction } from './useAction';
import { useConfirm, useToast } from './usePrompts';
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

// Nothing is owed for these, so finishing the purchase loses nothing.
const SETTLED_ERRORS = ['already_credited', 'purchase_refunded'];
// Another account, or a server whose settings are corrected, could still credit these. Only the
// buyer may give one up, which they must do before the store sells them that pack again.
const DISCARDABLE_ERRORS = ['bad_receipt', 'bought_by_other_account'];

/** Has a paid purchase credited. Until then it stays unfinished, so the store offers it again. */
function useRedeem() {
  const { t } = useTranslation();
  const { billing } = useServices();
  const toast = useToast();
  const [topUp] = useTopUpMutation();

  return async ({ packId, receipt, finish }) => {
    const { data: line, error } = await topUp({ packId, store: billing.store, receipt });
    // On Android, finishing fails when the server has consumed the purchase first.
    if (line || SETTLED_ERRORS.includes(error.code)) await finish().catch(() => {});
    if (error) throw error;
    toast(t('credits.added', { credits: line.amount }));
  };
}

/**
 * Two actions, so that retrying a failed `crediting` never opens the payment sheet again.
 * `discardPurchase` is set while the server refuses a purchase that blocks its pack.
 */
export function useCheckout() {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { id: accountId } = useMe();
  const toast = useToast();
  const askToConfirm = useConfirm();
  const [lastPurchase, setLastPurchase] = useState(null);
  const crediting = useAction(useRedeem());
  const paying = useAction(async (packId) => {
    const { status, purchase } = await billing.buy(packId, accountId).catch((cause) => {
      throw new Error(t('credits.storeFailed'), { cause });
    });
    if (status === 'pending') toast(t('credits.paymentPending'));
    if (status !== 'paid') return;
    setLastPurchase(purchase);
    await crediting.run(purchase);
  });

  async function discardPurchase() {
    const isConfirmed = await askToConfirm({
      title: t('credits.discard.title'),
      text: t('credits.discard.text'),
      action: t('credits.discard.action'),
      danger: true,
    });
    if (!isConfirmed) return;
    await lastPurchase.finish().then(crediting.reset, () => toast(t('credits.discard.failed')));
  }

  const canDiscard = DISCARDABLE_ERRORS.includes(crediting.error?.code);
  return { paying, crediting, discardPurchase: canDiscard ? discardPurchase : null };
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
