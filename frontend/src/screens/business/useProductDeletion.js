import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useConfirm, useToast } from '../../hooks/usePrompts';
import { useDeleteProductMutation } from '../../services/businessApi';

export function useProductDeletion(product) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const [deleteProduct] = useDeleteProductMutation();
  return useAction(async () => {
    const isConfirmed = await confirm({
      title: t('business.deletion.title', { name: product.title }),
      text: t(product.boosted ? 'business.deletion.boostedText' : 'business.deletion.text'),
      action: t('business.deletion.confirm'),
      danger: true,
    });
    if (!isConfirmed) return;
    const { refunded: count } = await deleteProduct(product.id).unwrap();
    toast(t(count > 0 ? 'business.deletion.refunded' : 'business.deletion.done', { count }));
    // The screen underneath may be this very product's.
    if (navigation.isFocused()) navigation.popToTop();
  });
}
