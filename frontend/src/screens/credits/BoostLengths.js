import { BOOST_DAYS, boostCost } from '@askaround/common/credits';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { radius, space } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';

function LengthOption({ days, selected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const length = t('credits.boost.days', { count: days });
  const price = t('common.credits', { count: boostCost(days) });
  return (
    <Card
      role="radio"
      label={`${length}, ${price}`}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.length, selected && styles.selected]}
    >
      <Text variant="price" center>
        {length}
      </Text>
      <Text variant="small" tone="muted" center>
        {price}
      </Text>
    </Card>
  );
}

export function BoostLengths({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={t('credits.boost.howLong')} style={useStyles().lengths}>
      {BOOST_DAYS.map((days) => (
        <LengthOption
          key={days}
          days={days}
          selected={days === value}
          onPress={() => onChange(days)}
        />
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, tints }) => ({
  lengths: { alignItems: 'stretch' },
  length: {
    flex: 1,
    justifyContent: 'center',
    gap: 0,
    paddingHorizontal: space.xs,
    paddingVertical: space.xs + 2,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: tints.teal.ground },
}));
