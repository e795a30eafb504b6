import { useNavigation } from '@react-navigation/native';
import partition from 'lodash/partition';
import { useTranslation } from 'react-i18next';
import { OrderButton } from '../../components/demand/OfferButtons';
import { RequestCard } from '../../components/demand/RequestCard';
import { Loaded } from '../../components/Loaded';
import { ErrorNotice, Notice } from '../../components/Notice';
import { ResultRow } from '../../components/results/ResultRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useMyRequestQuery } from '../../services/requestsApi';
import { useSearchInfiniteQuery } from '../../services/searchApi';
import { itemsOf } from '../../utils/pages';
import { unlessGone } from '../../utils/queries';
import { LiveOffers } from './LiveOffers';
import { OfferSummary } from './OfferSummary';
import { Endings, Raise } from './RequestActions';

const NEARBY_ITEMS = 3;

function WhileWaiting({ request: { lat, lng, radiusKm, category, text: q } }) {
  const { t } = useTranslation();
  const search = useSearchInfiniteQuery({ lat, lng, radiusKm, category, q, limit: NEARBY_ITEMS });
  const rows = itemsOf(search.data);
  return (
    <>
      <Notice icon="hourglass-outline" text={t('requests.offers.waiting')} />
      {(rows.length > 0 || search.isError) && (
        <Section title={t('requests.nearby')}>
          <ErrorNotice error={search.error} retry={search.refetch} />
          {rows.map((row) => (
            <ResultRow key={row.id} row={row} />
          ))}
        </Section>
      )}
    </>
  );
}

function Details({ request }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = (offer) => navigation.navigate('Offer', { offerId: offer.id });
  const isOpen = request.status === 'open';
  const [live, ended] = partition(request.offers, { status: 'sent' });
  return (
    <>
      <RequestCard request={request} />
      {live.length > 0 && <LiveOffers offers={live} onOpen={open} />}
      {isOpen && live.length === 0 && <WhileWaiting request={request} />}
      {ended.length > 0 && (
        <Section title={t(isOpen ? 'requests.offers.ended' : 'requests.offers.all')}>
          {ended.map((offer) => (
            <OfferSummary key={offer.id} offer={offer} onPress={() => open(offer)} />
          ))}
        </Section>
      )}
      {isOpen && <Endings request={request} />}
    </>
  );
}

export function RequestScreen({ route }) {
  const { t } = useTranslation();
  const query = useMyRequestQuery(route.params.requestId);
  const request = unlessGone(query);
  const accepted = request?.offers.find(({ status }) => status === 'accepted');
  const footer =
    request?.status === 'open' ? (
      <Raise request={request} />
    ) : (
      accepted && <OrderButton offer={accepted} />
    );
  return (
    <Screen title={t('requests.title')} footer={footer}>
      <Loaded query={query}>{(loaded) => <Details request={loaded} />}</Loaded>
    </Screen>
  );
}
