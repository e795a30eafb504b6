import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { OpenStatus } from '../../components/branch/OpenStatus';
import { WeeklyHours } from '../../components/branch/WeeklyHours';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChatButton, OrderButton } from '../../components/demand/OfferButtons';
import { OfferCard } from '../../components/demand/OfferCard';
import { Redirect } from '../../components/demand/Redirect';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Avatar } from '../../components/Pictures';
import { Distance, SellerName } from '../../components/results/RowParts';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useOfferWithExpiry } from '../../hooks/useExpiry';
import { useGetOfferQuery } from '../../services/requestsApi';
import { unlessGone } from '../../utils/queries';

function Seller({ offer: { business, branch, distanceM } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openBusiness = () =>
    navigation.navigate('Business', { businessId: business.id, branchId: branch?.id });
  return (
    <Section title={t('requests.offer.seller')}>
      <Card onPress={openBusiness}>
        <Row gap="md">
          <Avatar name={business.name} url={business.logoUrl} />
          <Stack gap="xs" grow>
            <SellerName business={business} variant="strong" />
            {branch && <Distance metres={distanceM} />}
          </Stack>
          <Icon name="chevron-forward" size={16} tone="muted" />
        </Row>
        {Boolean(branch?.address) && (
          <Text variant="small" tone="muted">
            {branch.address}
          </Text>
        )}
        {branch && <OpenStatus branch={branch} />}
        {branch && !branch.schedule && <WeeklyHours branch={branch} />}
      </Card>
    </Section>
  );
}

function OfferAction({ offer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (offer.status === 'accepted') return <OrderButton offer={offer} />;
  if (offer.category === 'cash' && !offer.business.verified) {
    return <Notice tint="grey" text={t('requests.offer.unverifiedLender')} />;
  }
  return (
    <>
      <Text variant="small" tone="muted" center>
        {t('requests.offer.acceptHint')}
      </Text>
      <Button
        label={t('requests.offer.accept')}
        onPress={() => navigation.navigate('Checkout', { offerId: offer.id })}
      />
    </>
  );
}

export function OfferScreen({ route }) {
  const { t } = useTranslation();
  const query = useGetOfferQuery(route.params.offerId);
  const offer = useOfferWithExpiry(unlessGone(query));
  if (offer?.role === 'owner') {
    const { requestId, businessId } = offer;
    return <Redirect name="MakeOffer" params={{ requestId, businessId }} />;
  }
  return (
    <Screen
      title={t('requests.offer.title')}
      subtitle={offer?.requestText}
      footer={['sent', 'accepted'].includes(offer?.status) && <OfferAction offer={offer} />}
    >
      <Loaded query={query} rows={2}>
        {() =>
          offer && (
            <>
              <OfferCard offer={offer} />
              <Seller offer={offer} />
              <ChatButton offer={offer} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
