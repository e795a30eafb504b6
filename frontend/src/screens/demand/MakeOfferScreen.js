import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ChatButton, OrderButton } from '../../components/demand/OfferButtons';
import { OfferCard } from '../../components/demand/OfferCard';
import { RequestCard } from '../../components/demand/RequestCard';
import { Loaded } from '../../components/Loaded';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useAction } from '../../hooks/useAction';
import { useConfirm, useToast } from '../../hooks/usePrompts';
import { useDemandRequestQuery, useWithdrawOfferMutation } from '../../services/demandApi';
import { OfferForm } from './OfferForm';

function Withdraw({ offer }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [withdrawOffer] = useWithdrawOfferMutation();
  const withdrawal = useAction(() => withdrawOffer(offer.id).unwrap());

  async function ask() {
    const isSure = await confirm({
      title: t('demand.withdraw.title'),
      text: t('demand.withdraw.text'),
      action: t('demand.withdraw.confirm'),
      danger: true,
    });
    if (isSure) await withdrawal.run();
  }

  return (
    <>
      <ErrorNotice {...withdrawal} />
      <Button
        kind="danger"
        label={t('demand.withdraw.action')}
        busy={withdrawal.busy}
        onPress={ask}
      />
    </>
  );
}

function VerifyFirst({ businessId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Notice tint="gold" icon="shield-checkmark-outline" text={t('demand.verifyFirst')} />
      <Button
        label={t('demand.verify')}
        onPress={() => navigation.navigate('Verification', { businessId })}
      />
    </>
  );
}

/** What the business can do in place of making an offer, or null when it can make one. */
function insteadOfOffering({ offer, status, blocked, category, businessId, businessVerified }, t) {
  if (offer?.status === 'sent') return <Withdraw offer={offer} />;
  if (offer?.status === 'accepted') return <OrderButton offer={offer} />;
  if (status !== 'open') return <Notice tint="grey" text={t('demand.ended')} />;
  if (blocked) return <Notice tint="grey" icon="ban" text={t('demand.blocked')} />;
  if (category === 'cash' && !businessVerified) return <VerifyFirst businessId={businessId} />;
  return null;
}

function Answered({ request }) {
  const { t } = useTranslation();
  const offer = request.offers.find(({ id }) => id === request.offer.id);
  return (
    <>
      <RequestCard request={request} />
      {offer && (
        <Section title={t('demand.yourOffer')}>
          <OfferCard offer={offer} isOwn />
        </Section>
      )}
      {offer && <ChatButton offer={offer} />}
    </>
  );
}

export function MakeOfferScreen({ navigation, route }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { requestId, businessId } = route.params;
  const query = useDemandRequestQuery({ requestId, businessId });
  const request = query.currentData;
  const footer = request && insteadOfOffering(request, t);

  function backToFeed() {
    navigation.goBack();
    toast(t('demand.offerStatus.sent'));
  }

  if (request && !footer) return <OfferForm request={request} onSent={backToFeed} />;
  return (
    <Screen title={t('demand.request')} footer={footer}>
      <Loaded query={query}>{(loaded) => <Answered request={loaded} />}</Loaded>
    </Screen>
  );
}
