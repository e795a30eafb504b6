import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { space } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';

/** Cards of equal size, side by side. */
export function Options(props) {
  return <Row style={useStyles().options} {...props} />;
}

/** Something to buy, over its price. */
export function Option({ title, price, selected, ...rest }) {
  const styles = useStyles();
  return (
    <Card
      gap="none"
      label={`${title}, ${price}`}
      aria-checked={selected}
      style={[styles.option, selected && styles.selected]}
      {...rest}
    >
      <Text variant="price" center>
        {title}
      </Text>
      <Text variant="small" tone="muted" center>
        {price}
      </Text>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, tints }) => ({
  options: { alignItems: 'stretch' },
  option: {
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
