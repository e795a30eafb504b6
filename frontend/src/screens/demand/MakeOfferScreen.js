import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ChatButton, OrderButton } from '../../components/demand/OfferButtons';
import { OfferCard } from '../../components/demand/OfferCard';
import { Redirect } from '../../components/demand/Redirect';
import { RequestCard } from '../../components/demand/RequestCard';
import { Loaded } from '../../components/Loaded';
import { ReportButton } from '../../components/moderation/ReportButton';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useAction } from '../../hooks/useAction';
import { useRequestWithExpiry } from '../../hooks/useExpiry';
import { useConfirm, useToast } from '../../hooks/usePrompts';
import { useDemandRequestQuery, useWithdrawOfferMutation } from '../../services/demandApi';
import { unlessGone } from '../../utils/queries';
import { OfferForm } from './OfferForm';

function WithdrawButton({ offer }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [withdrawOffer] = useWithdrawOfferMutation();
  const withdrawal = useAction(() => withdrawOffer(offer.id).unwrap());

  async function confirmAndWithdraw() {
    const isConfirmed = await confirm({
      title: t('demand.withdraw.title'),
      text: t('demand.withdraw.text'),
      action: t('demand.withdraw.confirm'),
      danger: true,
    });
    if (isConfirmed) await withdrawal.run();
  }

  return (
    <>
      <ErrorNotice {...withdrawal} />
      <Button
        kind="danger"
        label={t('demand.withdraw.action')}
        busy={withdrawal.busy}
        onPress={confirmAndWithdraw}
      />
    </>
  );
}

function VerificationPrompt({ businessId }) {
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
function renderAlternativeAction(request, t) {
  const { offer, status, blocked, inReach, category, businessId, businessVerified } = request;
  if (offer?.status === 'sent') return <WithdrawButton offer={offer} />;
  if (offer?.status === 'accepted') return <OrderButton offer={offer} />;
  if (status !== 'open') return <Notice tint="grey" text={t('demand.ended')} />;
  if (blocked) return <Notice tint="grey" icon="ban" text={t('demand.blocked')} />;
  if (!inReach) return <Notice tint="grey" text={t('demand.outOfReach')} />;
  if (category === 'cash' && !businessVerified)
    return <VerificationPrompt businessId={businessId} />;
  return null;
}

function RequestDetails({ request }) {
  const { t } = useTranslation();
  const offer = request.offers.find(({ id }) => id === request.offer?.id);
  return (
    <>
      <RequestCard request={request} />
      {offer && (
        <Section title={t('demand.yourOffer')}>
          <OfferCard offer={offer} isOwn />
        </Section>
      )}
      {offer && <ChatButton offer={offer} />}
      <ReportButton subject="request" id={request.id} />
    </>
  );
}

export function MakeOfferScreen({ navigation, route }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { requestId, businessId } = route.params;
  const query = useDemandRequestQuery({ requestId, businessId });
  const request = useRequestWithExpiry(unlessGone(query));
  if (request?.buyerId) return <Redirect name="Request" params={{ requestId }} />;
  const footer = request && renderAlternativeAction(request, t);

  function returnToFeed() {
    navigation.goBack();
    toast(t('demand.offerStatus.sent'));
  }

  if (request && !footer)
    return <OfferForm key={request.id} request={request} onSent={returnToFeed} />;
  return (
    <Screen title={t('demand.request')} footer={footer}>
      <Loaded query={query}>{() => request && <RequestDetails request={request} />}</Loaded>
    </Screen>
  );
}
