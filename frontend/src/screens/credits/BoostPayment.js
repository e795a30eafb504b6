import { boostCost } from '@askaround/common/credits';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/Notice';
import { Fact } from '../../components/Section';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useToast } from '../../hooks/usePrompts';
import { useMe } from '../../hooks/useSession';
import { useBuyBoostMutation } from '../../services/creditsApi';
import { endOfBoost, formatEnd } from './boostEnd';

/** What paying would do, and the button for it, or the way to top up first. */
export function BoostPayment({ product, days }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const toast = useToast();
  const { creditBalance } = useMe();
  const [buyBoost] = useBuyBoostMutation();
  const credits = boostCost(days);
  const pay = useAction(async (boost) => {
    const { boostedUntil } = await buyBoost(boost).unwrap();
    toast(t('credits.boost.done', { end: formatEnd(format, boostedUntil) }));
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <>
      <ErrorNotice {...pay} />
      <Fact label={t('credits.boost.ends')} value={formatEnd(format, endOfBoost(product, days))} />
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
            onPress={() => pay.run({ productId: product.id, days })}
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
