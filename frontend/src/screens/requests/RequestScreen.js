import { LIMITS } from '@askaround/common/limits';
import { useNavigation } from '@react-navigation/native';
import partition from 'lodash/partition';
import { useTranslation } from 'react-i18next';
import { OrderButton } from '../../components/demand/OfferButtons';
import { Redirect } from '../../components/demand/Redirect';
import { RequestCard } from '../../components/demand/RequestCard';
import { Loaded } from '../../components/Loaded';
import { ErrorNotice, Notice } from '../../components/Notice';
import { ResultRow } from '../../components/results/ResultRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useRequestWithExpiry } from '../../hooks/useExpiry';
import { useMyRequestQuery } from '../../services/requestsApi';
import { useSearchInfiniteQuery } from '../../services/searchApi';
import { itemsOf } from '../../utils/pages';
import { unlessGone } from '../../utils/queries';
import { EndRequestMenu } from './EndRequestMenu';
import { LiveOffers } from './LiveOffers';
import { OfferList } from './OfferList';
import { RaiseRequest } from './RaiseRequest';
import { ReopenRequest } from './ReopenRequest';

const NEARBY_ITEMS = 3;

function NearbyItems({ request: { lat, lng, radiusKm, category, text: q } }) {
  const { t } = useTranslation();
  const search = useSearchInfiniteQuery({ lat, lng, radiusKm, category, q, limit: NEARBY_ITEMS });
  const rows = itemsOf(search.data);
  if (rows.length === 0 && !search.isError) return null;
  return (
    <Section title={t(rows[0]?.related ? 'requests.relatedNearby' : 'requests.nearby')}>
      <ErrorNotice error={search.error} retry={search.refetch} />
      {rows.map((row) => (
        <ResultRow key={row.id} row={row} />
      ))}
    </Section>
  );
}

function ReachNotice({ request: { reachCount, category, text, photos, radiusKm } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (reachCount !== 0)
    return <Notice icon="hourglass-outline" text={t('requests.offers.waiting')} />;
  const params = { category, text, photoUrl: photos[0], radiusKm: LIMITS.radiusKm };
  const action = radiusKm < LIMITS.radiusKm && {
    label: t('requests.askWider'),
    onPress: () => navigation.navigate('NewRequest', params),
  };
  return (
    <Notice tint="gold" icon="storefront-outline" text={t('requests.noReach')} action={action} />
  );
}

const hasLiveOffers = (request) => request.offers.some(({ status }) => status === 'sent');
const canRaise = (request) => request.status === 'open' && request.reachCount !== 0;

function RequestDetails({ request }) {
  const { t } = useTranslation();
  const isOpen = request.status === 'open';
  const [liveOffers, endedOffers] = partition(request.offers, { status: 'sent' });
  return (
    <>
      {request.removedByStaff && (
        <Notice tint="red" icon="flag-outline" text={t('requests.removedByStaff')} />
      )}
      <RequestCard request={request} />
      {liveOffers.length > 0 && <LiveOffers offers={liveOffers} />}
      {liveOffers.length > 0 && canRaise(request) && (
        <RaiseRequest request={request} buttonKind="secondary" />
      )}
      {isOpen && liveOffers.length === 0 && (
        <>
          <ReachNotice request={request} />
          <NearbyItems request={request} />
        </>
      )}
      {endedOffers.length > 0 && (
        <Section title={t(isOpen ? 'requests.offers.ended' : 'requests.offers.all')}>
          <OfferList offers={endedOffers} />
        </Section>
      )}
      {isOpen && <EndRequestMenu request={request} />}
    </>
  );
}

/** The screen's main action. Once there are offers to compare, Raise moves below them. */
function renderFooter(request) {
  if (canRaise(request) && !hasLiveOffers(request))
    return <RaiseRequest request={request} buttonKind="boost" />;
  if (request.orderCancelledBy && !request.removedByStaff)
    return <ReopenRequest request={request} />;
  const acceptedOffer = request.offers.find(({ status }) => status === 'accepted');
  return acceptedOffer && <OrderButton offer={acceptedOffer} />;
}

export function RequestScreen({ route }) {
  const { t } = useTranslation();
  const { requestId } = route.params;
  const query = useMyRequestQuery(requestId);
  const request = useRequestWithExpiry(unlessGone(query));
  if (request?.businessId) {
    return <Redirect name="MakeOffer" params={{ requestId, businessId: request.businessId }} />;
  }
  return (
    <Screen title={t('requests.title')} footer={request && renderFooter(request)}>
      <Loaded query={query}>{() => request && <RequestDetails request={request} />}</Loaded>
    </Screen>
  );
}
