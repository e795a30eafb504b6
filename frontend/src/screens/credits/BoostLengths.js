import { BOOST_DAYS, boostCost } from '@askaround/common/credits';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { space } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';

function Length({ days, selected, onPress }) {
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
  const title = t('credits.boost.howLong');
  return (
    <Section title={title}>
      <Row role="radiogroup" aria-label={title} style={useStyles().lengths}>
        {BOOST_DAYS.map((days) => (
          <Length key={days} days={days} selected={days === value} onPress={() => onChange(days)} />
        ))}
      </Row>
    </Section>
  );
}

const useStyles = makeStyles(({ colors, tints }) => ({
  lengths: { alignItems: 'stretch' },
  length: {
    flex: 1,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    borderWidth: 2,
    borderColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: tints.teal.ground },
}));
