import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOUCH_SIZE } from '../../constants/theme';
import { useToast } from '../../hooks/usePrompts';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { VerifiedTag } from '../Tag';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { useDistanceText } from './useRowText';

/** `text` is a result of `useDistanceText`. */
export function DistanceLabel({ text }) {
  return (
    <Row gap="xs">
      <Icon name="navigate" size={12} tone="accent" />
      <Text variant="label">{text}</Text>
    </Row>
  );
}

export function Distance({ metres }) {
  return <DistanceLabel text={useDistanceText(metres)} />;
}

export function SellerName({ business, variant = 'small' }) {
  const nameText = <Text variant={variant}>{business.name}</Text>;
  if (!business.verified) return nameText;
  return (
    <View style={styles.seller}>
      {nameText}
      <VerifiedTag />
    </View>
  );
}

/** Overlays a row's Boosted tag, because a button can't be nested in the row's own button. */
export function BoostExplainer({ name, style }) {
  const { t } = useTranslation();
  const toast = useToast();
  return (
    <Tap
      label={t('browse.whyBoosted', { name })}
      onPress={() => toast(t('common.boostRule'))}
      style={[styles.explainer, style]}
    />
  );
}

const styles = StyleSheet.create({
  seller: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: 6,
  },
  explainer: { position: 'absolute', right: 0, width: 96, height: TOUCH_SIZE },
});
