import { View } from 'react-native';
import { radius, space, TOUCH_SIZE } from '../constants/theme';
import { makeStyles } from '../hooks/useTheme';
import { Row } from './Layout';
import { Tap } from './Tap';
import { Text } from './Text';

/** Switches a screen between a few `options` of `{value, label}`. It sits on the header band. */
export function Toggle({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <Row gap="none" role="radiogroup" aria-label={label} style={styles.toggle}>
      <View style={styles.track} />
      {options.map((option) => (
        <Tap
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.target}
        >
          <View style={[styles.option, option.value === value && styles.chosen]}>
            <Text variant="label" tone={option.value === value ? 'accent' : 'onBrand'}>
              {option.label}
            </Text>
          </View>
        </Tap>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  toggle: { paddingHorizontal: 3 },
  track: {
    position: 'absolute',
    top: 5,
    bottom: 5,
    left: 0,
    right: 0,
    borderRadius: radius.pill,
    backgroundColor: colors.brandDeep,
  },
  target: { minHeight: TOUCH_SIZE, paddingVertical: space.sm },
  option: { paddingHorizontal: 14, paddingVertical: 5, borderRadius: radius.pill },
  chosen: { backgroundColor: colors.card },
}));
