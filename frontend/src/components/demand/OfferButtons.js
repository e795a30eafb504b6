import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';

function OfferLink({ to, offer, ...button }) {
  const navigation = useNavigation();
  return <Button onPress={() => navigation.navigate(to, { offerId: offer.id })} {...button} />;
}

export function OrderButton({ offer }) {
  const { t } = useTranslation();
  return <OfferLink to="Order" offer={offer} label={t('requests.offer.order')} />;
}

export function ChatButton({ offer }) {
  const { t } = useTranslation();
  const look = { kind: 'secondary', icon: 'chatbubble-outline', label: t('common.chat') };
  return <OfferLink to="Chat" offer={offer} {...look} />;
}
