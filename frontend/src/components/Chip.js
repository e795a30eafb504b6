import { View } from 'react-native';
import { radius, space, TOUCH_SIZE } from '../constants/theme';
import { makeStyles } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Tap } from './Tap';
import { Text } from './Text';

/** A pill. With the role "radio" or "checkbox", `selected` is also announced. */
export function Chip({ label, icon, iconAfter, selected = false, role, onPress, ...rest }) {
  const styles = useStyles();
  const tone = selected ? 'onBrand' : 'text';
  return (
    <Tap
      label={label}
      role={role}
      aria-checked={role && selected}
      onPress={() => onPress()}
      style={styles.target}
      {...rest}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        {Boolean(label) && (
          <Text variant="label" tone={tone} lines={1}>
            {label}
          </Text>
        )}
        {iconAfter && <Icon name={iconAfter} size={14} tone={tone} />}
      </View>
    </Tap>
  );
}

/** Chooses among `options` of `{value, label, icon?}`: one, or several when `value` is an array. */
export function ChipGroup({ label, options, value, onChange, ...rest }) {
  const isMany = Array.isArray(value);
  const isChosen = (option) => (isMany ? value.includes(option) : value === option);
  const toggled = (option) =>
    isChosen(option) ? value.filter((other) => other !== option) : [...value, option];

  return (
    <Row
      wrap
      role={isMany ? 'group' : 'radiogroup'}
      aria-label={label}
      style={useStyles().group}
      {...rest}
    >
      {options.map(({ value: option, ...look }) => (
        <Chip
          key={String(option)}
          role={isMany ? 'checkbox' : 'radio'}
          selected={isChosen(option)}
          onPress={() => onChange(isMany ? toggled(option) : option)}
          {...look}
        />
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  group: { columnGap: 6, rowGap: 0 },
  target: { minHeight: TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 36,
    minWidth: TOUCH_SIZE,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
