import { DIRECT_ORDER_CATEGORIES } from '@askaround/common/categories';
import { getRadiusReaching } from '@askaround/common/requestRadius';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';

/** The footer of a product's page. Without `canBuy`, a buyer can only chat. */
export function ProductActions({ product, canBuy }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { id: productId, businessId, category, title } = product;
  if (product.isOwn) {
    return (
      <Button
        icon="create-outline"
        label={t('common.edit')}
        onPress={() => navigate('ProductForm', { businessId, productId })}
      />
    );
  }
  const buyAction = DIRECT_ORDER_CATEGORIES.includes(category)
    ? {
        label: t('browse.product.order'),
        onPress: () => navigate('Checkout', { productId, branchId: product.branch.id }),
      }
    : {
        label: t('browse.product.ask'),
        onPress: () =>
          navigate('NewRequest', {
            productId,
            category,
            text: t('browse.product.requestText', { title }),
            radiusKm: getRadiusReaching(product.distanceM ?? 0),
          }),
      };
  return (
    <Row wrap>
      <Button
        grow
        kind="secondary"
        icon="chatbubble-outline"
        label={t('common.chat')}
        onPress={() => navigate('Chat', { businessId, productId })}
      />
      {canBuy && <Button grow {...buyAction} />}
    </Row>
  );
}
