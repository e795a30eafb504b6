import { View } from 'react-native';
import { Row } from './Layout';
import { Tap } from './Tap';
import { Text } from './Text';
import { radius, space, TOUCH_SIZE } from '../constants/theme';
import { makeStyles } from '../hooks/useTheme';

/** A switch on the teal header, between `options` of `{value, label}`. */
export function HeaderToggle({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <Row gap="none" role="radiogroup" aria-label={label} style={styles.toggle}>
      <View style={styles.track} />
      {options.map(({ value: option, label: name }) => (
        <Tap
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={styles.target}
        >
          <View style={[styles.option, option === value && styles.chosen]}>
            <Text variant="label" tone={option === value ? 'brand' : 'onBrand'}>
              {name}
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
  chosen: { backgroundColor: colors.paper },
}));
