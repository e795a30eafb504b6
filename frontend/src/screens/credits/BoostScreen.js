import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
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
import { useBoostPreviewQuery } from '../../services/creditsApi';
import { unlessGone } from '../../utils/queries';
import { dotted } from '../../utils/results';
import { formatEnd } from './boostEnd';
import { BoostLengths } from './BoostLengths';
import { BoostPayment } from './BoostPayment';
import { BoostRanks } from './BoostRanks';

const USUAL_DAYS = 3;

function ProductCard({ product: { title, category, photos, price, currency, branchCount } }) {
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
            {dotted(format.money(price, currency), soldAt)}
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

function HiddenProduct({ product: { id, businessId, hiddenBecause } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [label, ...destination] =
    hiddenBecause === 'unverified'
      ? [t('credits.boost.hidden.verify'), 'Verification', { businessId }]
      : [t('credits.boost.hidden.edit'), 'ProductForm', { businessId, productId: id }];
  return (
    <EmptyState
      icon="eye-off"
      tint="grey"
      title={t('credits.boost.hidden.title')}
      text={t(`credits.boost.hidden.${hiddenBecause}`)}
    >
      <Button kind="secondary" label={label} onPress={() => navigation.navigate(...destination)} />
    </EmptyState>
  );
}

export function BoostScreen({ route }) {
  const { t } = useTranslation();
  const [days, setDays] = useState(USUAL_DAYS);
  const preview = useBoostPreviewQuery(route.params.productId);
  const product = unlessGone(preview)?.product;

  return (
    <Screen
      title={t('credits.boost.title')}
      footer={product?.available && <BoostPayment product={product} days={days} />}
    >
      <Loaded query={preview}>
        {({ branches }) => (
          <>
            <ProductCard product={product} />
            {product.available ? (
              <>
                {product.boosted && <RunningBoost until={product.boostedUntil} />}
                <BoostRanks product={product} branches={branches} />
                <BoostLengths value={days} onChange={setDays} />
              </>
            ) : (
              <HiddenProduct product={product} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ product: { padding: 10 } });
