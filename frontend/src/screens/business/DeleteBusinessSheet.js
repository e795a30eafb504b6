import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useToast } from '../../hooks/usePrompts';
import { useDeleteBusinessMutation } from '../../services/businessApi';
import { switchedTo } from '../../store/sessionSlice';
import { BusinessCard } from './BusinessCard';
import { DeletionSheet } from './DeletionSheet';

export function DeleteBusinessSheet({ business, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const toast = useToast();
  const [deleteBusiness] = useDeleteBusinessMutation();
  const deletion = useAction(async () => {
    const { refunded: count } = await deleteBusiness(business.id).unwrap();
    toast(t(count > 0 ? 'business.erasure.refunded' : 'business.erasure.done', { count }));
    onClose();
    dispatch(switchedTo(null));
    navigation.reset({ routes: [{ name: 'Tabs', params: { screen: 'Account' } }] });
  });
  return (
    <DeletionSheet
      title={t('business.erasure.title', { name: business.name })}
      confirmLabel={t('business.erasure.confirm')}
      action={deletion}
      onClose={onClose}
    >
      <BusinessCard business={business} />
      <Text tone="muted">{t('business.erasure.effect')}</Text>
      <Text tone="muted">{t('business.erasure.alternative')}</Text>
    </DeletionSheet>
  );
}
