import { isTemporarilyClosed } from '@askaround/common/openStatus';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Deferred } from '../../../components/Deferred';
import { SaveButton } from '../../../components/flow/SaveButton';
import { Icon } from '../../../components/Icon';
import { Row, Stack } from '../../../components/Layout';
import { Loaded } from '../../../components/Loaded';
import { ReportButton } from '../../../components/moderation/ReportButton';
import { Notice } from '../../../components/Notice';
import { Avatar } from '../../../components/Pictures';
import { SellerName } from '../../../components/results/RowParts';
import { Screen } from '../../../components/Screen';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { usePosition } from '../../../hooks/usePosition';
import { useProductEvents } from '../../../hooks/useProductEvents';
import { useProductNearQuery } from '../../../services/searchApi';
import { unlessGone } from '../../../utils/queries';
import { AllBranchesSheet, Branches } from './Branches';
import { Gallery } from './Gallery';
import { ProductActions } from './ProductActions';

/** The wording key of why `product` can't be bought from its shown branch, or null if it can. */
function getUnavailableReason({ available, branch }) {
  if (!available) return 'browse.product.unavailable';
  if (branch.soldOut) return 'browse.product.soldOutHere';
  return isTemporarilyClosed(branch) ? 'browse.product.branchClosed' : null;
}

function SellerCard({ product: { business, businessId, branch } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.push('Business', { businessId, branchId: branch?.id })}>
      <Row gap="md">
        <Avatar name={business.name} url={business.logoUrl} size={44} />
        <Stack gap="none" grow>
          <SellerName business={business} variant="strong" />
          <Text variant="small" tone="accent">
            {t('browse.product.viewBusiness')}
          </Text>
        </Stack>
        <Icon name="chevron-forward" size={16} tone="muted" />
      </Row>
    </Card>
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
          {format.price(product)}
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
  // `data` keeps the page in place while another branch loads.
  const product = unlessGone({ ...query, currentData: query.data });
  const [isSheetOpen, setSheetOpen] = useState(false);
  const branchProps = {
    subject: product,
    business: product?.business,
    productId,
    onChoose: (chosenId) => navigation.setParams({ branchId: chosenId }),
  };
  const unavailableReason = product && getUnavailableReason(product);

  const { recordOpen } = useProductEvents();
  const loadedProductId = product?.id;
  useEffect(() => {
    if (loadedProductId) recordOpen(loadedProductId);
  }, [recordOpen, loadedProductId]);

  return (
    <Screen
      title={t('browse.product.title')}
      action={product && <SaveButton productId={productId} title={product.title} tone="onBrand" />}
      footer={product && <ProductActions product={product} canBuy={!unavailableReason} />}
    >
      <Loaded query={{ ...query, currentData: product }}>
        {() => (
          <>
            <Gallery product={product} />
            {unavailableReason && <Notice tint="gold" text={t(unavailableReason)} />}
            <Summary product={product} />
            <SellerCard product={product} />
            <Deferred>
              <Branches
                title={t('browse.product.soldAt')}
                othersTitle={t('browse.product.alsoSoldAt')}
                onShowAll={() => setSheetOpen(true)}
                {...branchProps}
              />
              {isSheetOpen && (
                <AllBranchesSheet {...branchProps} onClose={() => setSheetOpen(false)} />
              )}
              {product.boosted && (
                <Notice tint="orange" icon="flash" text={t('common.boostRule')} />
              )}
              {!product.isOwn && <ReportButton subject="product" id={productId} />}
            </Deferred>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
