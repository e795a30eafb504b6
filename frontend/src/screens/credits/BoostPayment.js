import { boostCost } from '@askaround/common/credits';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/Notice';
import { Fact } from '../../components/Section';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useToast } from '../../hooks/usePrompts';
import { useMe } from '../../hooks/useSession';
import { useBuyBoostMutation } from '../../services/creditsApi';
import { getBoostEnd, formatEnd } from './boostEnd';
import { BoostLengths } from './BoostLengths';

const DEFAULT_DAYS = 3;

/** The choice of days, what paying would do, and the button for it or for topping up first. */
export function BoostPayment({ product }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const toast = useToast();
  const { creditBalance } = useMe();
  const [buyBoost] = useBuyBoostMutation();
  const [days, setDays] = useState(DEFAULT_DAYS);
  const credits = boostCost(days);
  const pay = useAction(async () => {
    const { boostedUntil } = await buyBoost({ productId: product.id, days }).unwrap();
    toast(t('credits.boost.done', { end: formatEnd(format, boostedUntil) }));
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <>
      <ErrorNotice {...pay} />
      <BoostLengths value={days} onChange={setDays} />
      <Fact label={t('credits.boost.ends')} value={formatEnd(format, getBoostEnd(product, days))} />
      {creditBalance >= credits ? (
        <>
          <Fact
            label={t('credits.boost.balanceAfter')}
            value={t('common.credits', { count: creditBalance - credits })}
          />
          <Button
            label={t(product.boostedUntil ? 'credits.boost.extend' : 'credits.boost.pay', {
              credits,
            })}
            busy={pay.busy}
            onPress={pay.run}
          />
        </>
      ) : (
        <>
          <Fact
            label={t('credits.boost.notEnough')}
            value={t('credits.boost.youHave', { balance: creditBalance, credits })}
          />
          <Button
            label={t('credits.topUp')}
            icon="wallet-outline"
            onPress={() => navigation.navigate('Wallet')}
          />
        </>
      )}
    </>
  );
}
