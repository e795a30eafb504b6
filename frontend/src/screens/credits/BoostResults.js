import { PRODUCT_METRICS } from '@askaround/common/credits';
import sumBy from 'lodash/sumBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { FailedSection, Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Skeleton } from '../../components/Skeleton';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { radius, space } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { BoostTotals, MetricTotal } from './BoostTotals';
import { DailyChart } from './DailyChart';

function DailyResults({ days }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [chartMetric, setChartMetric] = useState(PRODUCT_METRICS[0]);
  if (PRODUCT_METRICS.every((metric) => sumBy(days, metric) === 0)) {
    return <Notice tint="grey" icon="stats-chart" text={t('credits.results.empty')} />;
  }
  return (
    <Card gap="md">
      <Row
        gap="xs"
        role="radiogroup"
        aria-label={t('credits.results.chart.choose')}
        style={styles.metrics}
      >
        {PRODUCT_METRICS.map((metric) => (
          <Tap
            key={metric}
            role="radio"
            aria-checked={metric === chartMetric}
            onPress={() => setChartMetric(metric)}
            style={[styles.metric, metric === chartMetric && styles.selected]}
          >
            <MetricTotal metric={metric} total={sumBy(days, metric)} />
          </Tap>
        ))}
      </Row>
      <DailyChart days={days} metric={chartMetric} />
      <Text variant="small" tone="muted">
        {t('credits.results.counting')}
      </Text>
    </Card>
  );
}

function BoostHistory({ boosts }) {
  const { t } = useTranslation();
  const [isExpanded, setExpanded] = useState(false);
  // The latest finished boost shows even while another is running.
  const visibleBoosts = isExpanded ? boosts : boosts.slice(0, boosts[0]?.running ? 2 : 1);
  const hiddenCount = boosts.length - visibleBoosts.length;
  return (
    <>
      {visibleBoosts.map((boost) => (
        <BoostTotals key={boost.id} boost={boost} />
      ))}
      {hiddenCount > 0 && (
        <TextButton
          label={t('credits.results.earlier', { count: hiddenCount })}
          iconAfter="chevron-down"
          onPress={() => setExpanded(true)}
        />
      )}
    </>
  );
}

/** How many people saw, opened and ordered a product, from its stats `query`. */
export function BoostResults({ query: { currentData: stats, error, isFetching, refetch } }) {
  const { t } = useTranslation();
  return (
    <Section title={t('credits.results.title')}>
      {!isFetching && <FailedSection error={error} retry={refetch} />}
      {isFetching && !stats && <Skeleton rows={1} />}
      {stats && <DailyResults days={stats.days} />}
      {stats && <BoostHistory boosts={stats.boosts} />}
    </Section>
  );
}

const useStyles = makeStyles(({ colors, tints }) => ({
  metrics: { alignItems: 'stretch' },
  metric: {
    flex: 1,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
  },
  selected: { borderColor: colors.accent, backgroundColor: tints.teal.ground },
}));
