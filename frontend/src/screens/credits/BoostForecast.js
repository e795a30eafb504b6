import { PREVIEW_RANKS } from '@askaround/common/credits';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { Menu } from '../../components/Menu';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { space } from '../../constants/theme';

/** "1st", "2nd to 7th", or words for a product that some buyers' lists leave out. */
function formatRange(t, { best, worst }, isFolded) {
  const formatRank = (count) => t('credits.forecast.rank', { count, ordinal: true });
  const unranked = isFolded ? 'folded' : 'pastLimit';
  const limit = formatRank(PREVIEW_RANKS);
  if (!best) return t(`credits.forecast.${unranked}.always`, { limit });
  if (!worst) return t(`credits.forecast.${unranked}.sometimes`, { best: formatRank(best), limit });
  if (best === worst) return formatRank(best);
  return t('credits.forecast.range', { best: formatRank(best), worst: formatRank(worst) });
}

function describeCompetition(t, { gains, rankRange, boostedRankRange }) {
  if (rankRange.worst === 1) return t('credits.forecast.alreadyFirst');
  if (!gains) return t('credits.forecast.noGainHere');
  return t(`credits.forecast.${boostedRankRange.worst === 1 ? 'noOtherBoosts' : 'otherBoosts'}`);
}

function BranchForecast({ branch }) {
  const { t } = useTranslation();
  const before = formatRange(t, branch.rankRange, branch.folded);
  const after = formatRange(t, branch.boostedRankRange, false);
  return (
    <Stack gap="sm" style={styles.row}>
      <Stack gap="none">
        <Text variant="strong">{branch.name}</Text>
        <Text variant="small" tone="muted">
          {describeCompetition(t, branch)}
        </Text>
      </Stack>
      <Row
        accessible
        gap="md"
        role="img"
        aria-label={t('credits.forecast.change', { before, after })}
      >
        <Stack gap="none" grow style={styles.column}>
          <Text variant="small" tone="muted">
            {t('credits.forecast.without')}
          </Text>
          <Text variant="strong">{before}</Text>
        </Stack>
        <Icon name="arrow-forward" size={16} tone="muted" />
        <Stack gap="none" grow style={styles.column}>
          <Text variant="small" tone="muted">
            {t('credits.forecast.with')}
          </Text>
          <Text variant="price" tone={branch.gains ? 'boostText' : 'text'}>
            {after}
          </Text>
        </Stack>
      </Row>
    </Stack>
  );
}

/** The best and worst rank that buyers near each branch get, without a boost and with one. */
export function BoostForecast({ product, branches }) {
  const { t } = useTranslation();
  const { branchCount: total, business } = product;
  const category = t(`common.categories.${product.category}`);
  const notes = [
    t('credits.forecast.rule', { category }),
    branches.some(({ folded }) => folded) &&
      t('credits.forecast.foldedMeans', { name: business.name }),
    total > branches.length &&
      t('credits.forecast.someBranches', { shown: branches.length, total }),
  ];
  return (
    <Section title={t('credits.forecast.title')}>
      {!branches.some(({ gains }) => gains) && (
        <Notice tint="gold" text={t('credits.forecast.noGain', { count: branches.length })} />
      )}
      <Menu>
        {branches.map((branch) => (
          <BranchForecast key={branch.id} branch={branch} />
        ))}
        <Stack gap="sm" style={styles.row}>
          {notes.filter(Boolean).map((note) => (
            <Text key={note} variant="small" tone="muted">
              {note}
            </Text>
          ))}
        </Stack>
      </Menu>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.md },
  column: { alignSelf: 'flex-start' },
});
