import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { usePosition } from '../../hooks/usePosition';
import { useToast } from '../../hooks/usePrompts';
import { countText, dotted, isItem, placeOf } from '../../utils/results';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { VerifiedTag } from '../Tag';
import { Tap } from '../Tap';
import { Text } from '../Text';

/** A distance from the buyer, marked when their position is only approximate. */
function useDistanceText(metres) {
  const { approximate } = usePosition();
  return `${approximate ? '≈\u00a0' : ''}${useFormat().distance(metres)}`;
}

/** A search row in words: its `branchLine`, and the one `sentence` that a screen reader hears. */
export function useRowWording(row) {
  const { t } = useTranslation();
  const format = useFormat();
  const { business, branch, otherBranches: count } = row;
  const moreBranches = count > 0 && t('browse.moreBranches', { count, number: countText(count) });
  const subject = isItem(row)
    ? [
        row.title,
        format.money(row.price, row.currency),
        t('browse.spoken.from', { seller: business.name }),
      ]
    : [business.name];
  const sentence = [
    ...subject,
    business.verified && t('common.verified'),
    t('browse.spoken.away', { distance: useDistanceText(row.distanceM), branch: branch.name }),
    moreBranches,
    row.boosted && t('common.boosted'),
  ];
  return {
    branchLine: dotted(placeOf(row), moreBranches),
    sentence: `${sentence.filter(Boolean).join(', ')}.`,
  };
}

export function Distance({ metres }) {
  return (
    <Row gap="xs">
      <Icon name="navigate" size={12} tone="accent" />
      <Text variant="label">{useDistanceText(metres)}</Text>
    </Row>
  );
}

export function SellerName({ business, variant = 'small' }) {
  return (
    <Row wrap style={styles.seller}>
      <Text variant={variant}>{business.name}</Text>
      {business.verified && <VerifiedTag />}
    </Row>
  );
}

/** Lies over a row's Boosted tag, because a button can't sit inside the row's own. */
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
  seller: { flexShrink: 1, columnGap: 6, rowGap: 0 },
  explainer: { position: 'absolute', right: 0, width: 96, height: TOUCH_SIZE },
});
