import { PREVIEW_RANKS } from '@askaround/common/credits';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Menu, MenuRow } from '../../components/Menu';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { space } from '../../constants/theme';
import { countText } from '../../utils/results';

function BranchRank({ branch }) {
  const { t } = useTranslation();
  const { name, rank, boostedRank, folded, gains, otherBoosts: count } = branch;
  const place = (number) =>
    number ? t('credits.boost.place', { count: number, ordinal: true }) : `${PREVIEW_RANKS}+`;
  const before = folded ? t('credits.boost.folded') : place(rank);
  const after = place(boostedRank);

  function detail() {
    if (!boostedRank) return t('credits.boost.farDown', { ranks: PREVIEW_RANKS });
    if (!gains) return t(rank === 1 ? 'credits.boost.alreadyFirst' : 'credits.boost.noGainHere');
    if (count === 0) return t('credits.boost.noOtherBoosts');
    return t('credits.boost.otherBoosts', { count, number: countText(count) });
  }

  const change = (
    <Row
      accessible
      role="img"
      aria-label={t('credits.boost.change', { before, after })}
      style={styles.change}
    >
      <Text variant="label" tone="muted">
        {before}
      </Text>
      <Icon name="arrow-forward" size={13} tone="muted" />
      <Text variant="heading" tone={gains ? 'boostText' : 'muted'}>
        {after}
      </Text>
    </Row>
  );
  return <MenuRow title={name} detail={detail()} end={change} />;
}

/** Where the product stands near each branch, without a boost and with one. */
export function BoostRanks({ product, branches }) {
  const { t } = useTranslation();
  const total = product.branchCount;
  const notes = [
    t('credits.boost.rule'),
    branches.some(({ folded }) => folded) && t('credits.boost.foldedMeans'),
    total > branches.length && t('credits.boost.someBranches', { shown: branches.length, total }),
  ];
  return (
    <Section
      title={t('credits.boost.ranks', { category: t(`common.categories.${product.category}`) })}
    >
      {!branches.some(({ gains }) => gains) && (
        <Notice tint="gold" text={t('credits.boost.noGain', { count: branches.length })} />
      )}
      <Menu>
        {branches.map((branch) => (
          <BranchRank key={branch.id} branch={branch} />
        ))}
        <Text variant="small" tone="muted" style={styles.notes}>
          {notes.filter(Boolean).join(' ')}
        </Text>
      </Menu>
    </Section>
  );
}

const styles = StyleSheet.create({ change: { gap: 6 }, notes: { paddingVertical: space.md } });
