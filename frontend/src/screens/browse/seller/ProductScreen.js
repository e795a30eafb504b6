import { DIRECT_ORDER_CATEGORIES } from '@askaround/common/categories';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { SaveButton } from '../../../components/flow/SaveButton';
import { Icon } from '../../../components/Icon';
import { Row, Stack } from '../../../components/Layout';
import { Loaded } from '../../../components/Loaded';
import { Notice } from '../../../components/Notice';
import { Avatar } from '../../../components/Pictures';
import { SellerName } from '../../../components/results/RowParts';
import { Screen } from '../../../components/Screen';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { usePosition } from '../../../hooks/usePosition';
import { useProductNearQuery } from '../../../services/searchApi';
import { unlessGone } from '../../../utils/queries';
import { AllBranchesSheet, Branches } from './Branches';
import { Gallery } from './Gallery';

function Actions({ product }) {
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
  const buy = DIRECT_ORDER_CATEGORIES.includes(category)
    ? {
        label: t('browse.product.order'),
        onPress: () => navigate('Checkout', { productId, branchId: product.branch.id }),
      }
    : {
        label: t('browse.product.ask'),
        onPress: () =>
          navigate('NewRequest', { category, text: t('browse.product.requestText', { title }) }),
      };
  return (
    <Row wrap>
      <Button
        grow
        kind="secondary"
        icon="chatbubble-outline"
        label={t('common.chat')}
        onPress={() => navigate('Chat', { businessId })}
      />
      {product.available && <Button grow {...buy} />}
    </Row>
  );
}

function Summary({ product }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Stack gap="sm">
      <Text variant="title" role="heading" aria-level={2}>
        {product.title}
      </Text>
      <Row wrap>
        <Text variant="title" tone="accent">
          {format.money(product.price, product.currency)}
        </Text>
        <Tag tint="grey" label={t(`common.categories.${product.category}`)} />
        {product.stock > 0 && (
          <Tag tint="grey" label={t('browse.product.inStock', { count: product.stock })} />
        )}
      </Row>
      {Boolean(product.description) && <Text tone="muted">{product.description}</Text>}
    </Stack>
  );
}

export function ProductScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { origin } = usePosition();
  const { productId, branchId } = route.params;
  const query = useProductNearQuery({ productId, branchId, ...origin });
  // Choosing another branch keeps the page in place while that one loads.
  const shown = unlessGone({ ...query, currentData: query.data });
  const [isSheetOpen, setSheetOpen] = useState(false);
  const branchProps = {
    subject: shown,
    of: { businessId: shown?.businessId, productId },
    onChoose: (chosenId) => navigation.setParams({ branchId: chosenId }),
  };

  return (
    <Screen
      title={t('browse.product.title')}
      action={shown && <SaveButton productId={productId} title={shown.title} tone="onBrand" />}
      footer={shown && <Actions product={shown} />}
    >
      <Loaded query={{ ...query, currentData: shown }}>
        {(product) => (
          <>
            <Gallery product={product} />
            {!product.available && <Notice tint="gold" text={t('browse.product.unavailable')} />}
            <Summary product={product} />
            <Card
              onPress={() =>
                navigation.push('Business', {
                  businessId: product.businessId,
                  branchId: product.branch?.id,
                })
              }
            >
              <Row gap="md">
                <Avatar name={product.business.name} url={product.business.logoUrl} size={44} />
                <Stack gap="none" grow>
                  <SellerName business={product.business} variant="strong" />
                  <Text variant="small" tone="accent">
                    {t('browse.product.viewBusiness')}
                  </Text>
                </Stack>
                <Icon name="chevron-forward" size={16} tone="muted" />
              </Row>
            </Card>
            <Branches
              title={t('browse.product.soldAt')}
              othersTitle={t('browse.product.alsoSoldAt')}
              onShowAll={() => setSheetOpen(true)}
              {...branchProps}
            />
            {isSheetOpen && (
              <AllBranchesSheet {...branchProps} onClose={() => setSheetOpen(false)} />
            )}
            {product.boosted && <Notice tint="orange" icon="flash" text={t('common.boostRule')} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
