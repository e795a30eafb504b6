import { PRODUCT_METRICS } from '@askaround/common/credits';
import round from 'lodash/round';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Divider, Row, Stack } from '../../components/Layout';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';

/** A count of people over what they did. */
export function MetricTotal({ metric, total }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Text variant="title" center>
        {format.number(total)}
      </Text>
      <Text variant="small" tone="muted" center>
        {t(`credits.results.metrics.${metric}`)}
      </Text>
    </>
  );
}

function Comparison({ comparison: { baselineDays, before, during } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const formatAverage = (average) => format.number(round(average, average < 10 ? 1 : 0));
  return (
    <Stack gap="xs">
      <Text variant="small" tone="muted">
        {t('credits.results.comparison', { days: baselineDays })}
      </Text>
      {PRODUCT_METRICS.map((metric) => (
        <Row key={metric} accessible spread wrap gap="xs">
          <Text>{t(`credits.results.metrics.${metric}`)}</Text>
          <Text variant="strong">
            {t('credits.results.averages', {
              before: formatAverage(before[metric]),
              during: formatAverage(during[metric]),
            })}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}

/** One boost's totals, and how its days compare with those before it. */
export function BoostTotals({ boost }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { startsAt, endsAt, running, credits, comparison } = boost;
  const title = t('credits.results.period', {
    start: format.date(startsAt, 'd MMM'),
    end: format.date(endsAt, 'd MMM'),
  });
  return (
    <Card gap="md" role="group" aria-label={title}>
      <Row spread wrap>
        <Text variant="strong">{title}</Text>
        {running && <Tag icon="flash" tint="orange" label={t('credits.results.running')} />}
        {!running && credits > 0 && (
          <Tag tint="grey" label={t('common.credits', { count: credits })} />
        )}
      </Row>
      <Row gap="xs" style={styles.totals}>
        {PRODUCT_METRICS.map((metric) => (
          <Stack key={metric} accessible gap="none" grow>
            <MetricTotal metric={metric} total={boost[metric]} />
          </Stack>
        ))}
      </Row>
      <Divider />
      {comparison ? (
        <Comparison comparison={comparison} />
      ) : (
        <Text variant="small" tone="muted">
          {t('credits.results.tooLittleData')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ totals: { alignItems: 'flex-start' } });
