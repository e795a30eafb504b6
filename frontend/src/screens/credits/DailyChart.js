import sumBy from 'lodash/sumBy';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { Row, Stack } from '../../components/Layout';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../hooks/useTheme';

const PLOT_HEIGHT = 88;
// Under each boosted day, so that colour is not its only mark.
const UNDERLINE = { y: PLOT_HEIGHT + 3, height: 3 };
const BAR_INSET = 0.15;

function Bars({ days, metric, maxValue }) {
  const { colors, tints } = useTheme();
  const toPercent = (dayCount) => `${(100 * dayCount) / days.length}%`;
  return (
    <Svg width="100%" height={UNDERLINE.y + UNDERLINE.height}>
      {days.map((day, index) => {
        const column = { x: toPercent(index), width: toPercent(1) };
        const height = Math.ceil((PLOT_HEIGHT * day[metric]) / Math.max(maxValue, 1));
        return (
          <Fragment key={day.date}>
            {day.boosted && <Rect {...column} height={PLOT_HEIGHT} fill={tints.orange.ground} />}
            {day.boosted && <Rect {...column} {...UNDERLINE} fill={colors.boostText} />}
            <Rect
              x={toPercent(index + BAR_INSET)}
              y={PLOT_HEIGHT - height}
              width={toPercent(1 - 2 * BAR_INSET)}
              height={height}
              rx={2}
              fill={day.boosted ? colors.boostText : colors.accent}
            />
          </Fragment>
        );
      })}
      <Line x2="100%" y1={PLOT_HEIGHT} y2={PLOT_HEIGHT} stroke={colors.outline} />
    </Svg>
  );
}

/** A bar for each of `days`, showing one `metric`, with the boosted days marked. */
export function DailyChart({ days, metric }) {
  const { t } = useTranslation();
  const format = useFormat();
  const maxValue = Math.max(...days.map((day) => day[metric]));
  const boostedDays = days.filter(({ boosted }) => boosted);
  const title = t(`credits.results.chart.${metric}`);
  const summary = t('credits.results.chart.summary', {
    title,
    total: sumBy(days, metric),
    boosted: sumBy(boostedDays, metric),
  });
  return (
    <Stack gap="xs">
      <Row spread wrap gap="xs">
        <Text variant="small" tone="muted">
          {title}
        </Text>
        <Text variant="small" tone="muted">
          {t('credits.results.chart.bestDay', { number: maxValue })}
        </Text>
      </Row>
      <View accessible role="img" aria-label={summary}>
        <Bars days={days} metric={metric} maxValue={maxValue} />
      </View>
      <Row spread>
        <Text variant="small" tone="muted">
          {format.date(days[0].date, 'd MMM')}
        </Text>
        {boostedDays.length > 0 && (
          <Tag icon="flash" tint="orange" label={t('credits.results.chart.boosted')} />
        )}
        <Text variant="small" tone="muted">
          {format.date(days.at(-1).date, 'd MMM')}
        </Text>
      </Row>
    </Stack>
  );
}
