import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Row, Stack } from '../../components/Layout';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { CategoryTile } from '../../components/Pictures';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useBoostPreviewQuery, useProductStatsQuery } from '../../services/creditsApi';
import { unlessGone } from '../../utils/queries';
import { joinFacts } from '../../utils/results';
import { formatEnd } from './boostEnd';
import { BoostForecast } from './BoostForecast';
import { BoostPayment } from './BoostPayment';
import { BoostResults } from './BoostResults';

function ProductCard({ product }) {
  const { title, category, photos, branchCount } = product;
  const { t } = useTranslation();
  const format = useFormat();
  const soldAt = branchCount > 0 && t('credits.boost.soldAt', { count: branchCount });
  return (
    <Card style={styles.product}>
      <Row gap="md">
        <CategoryTile category={category} url={photos[0]} />
        <Stack gap="none" grow>
          <Text variant="strong">{title}</Text>
          <Text variant="small" tone="muted">
            {joinFacts(format.price(product), soldAt)}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

function RunningBoost({ until }) {
  const { t } = useTranslation();
  const end = formatEnd(useFormat(), until);
  return <Notice icon="flash" tint="orange" text={t('credits.boost.running', { end })} />;
}

/** The wording key and route of the button that helps with a hidden product. */
function getRemedy({ id: productId, businessId, hiddenBecause }) {
  if (hiddenBecause === 'unverified') return ['verify', 'Verification', { businessId }];
  if (hiddenBecause === 'hidden_by_staff') return ['readReason', 'ModerationNotices'];
  if (hiddenBecause === 'branches_closed') return ['branches', 'Branches', { businessId }];
  return ['edit', 'ProductForm', { businessId, productId }];
}

function HiddenProduct({ product }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [labelKey, ...destination] = getRemedy(product);
  return (
    <EmptyState
      icon="eye-off"
      tint="grey"
      title={t('credits.boost.hidden.title')}
      text={t(`credits.boost.hidden.${product.hiddenBecause}`)}
    >
      <Button
        kind="secondary"
        label={t(`credits.boost.hidden.${labelKey}`)}
        onPress={() => navigation.navigate(...destination)}
      />
    </EmptyState>
  );
}

export function BoostScreen({ route }) {
  const { t } = useTranslation();
  const preview = useBoostPreviewQuery(route.params.productId);
  const stats = useProductStatsQuery(route.params.productId);
  const product = unlessGone(preview)?.product;
  // An owner who has already paid looks for the results first.
  const hasBoosts = stats.currentData?.boosts.length > 0;

  return (
    <Screen
      title={t('credits.boost.title')}
      footer={product?.available && <BoostPayment product={product} />}
    >
      <Loaded query={preview}>
        {({ branches }) => (
          <>
            <ProductCard product={product} />
            {product.boosted && <RunningBoost until={product.boostedUntil} />}
            {!product.available && <HiddenProduct product={product} />}
            {hasBoosts && <BoostResults query={stats} />}
            {branches.length > 0 && <BoostForecast product={product} branches={branches} />}
            {!hasBoosts && <BoostResults query={stats} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ product: { padding: 10 } });
