import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { radius } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';

/** A place on an order's route: a ring, `filled` once reached or chosen, with an icon or number. */
export function Marker({ filled, icon, number }) {
  const styles = useStyles();
  const tone = filled ? 'onBrand' : 'muted';
  return (
    <View style={[styles.ring, filled && styles.filled]}>
      {icon && <Icon name={icon} size={16} tone={tone} />}
      {number > 0 && (
        <Text variant="label" tone={tone}>
          {number}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 32,
    minHeight: 32,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  filled: { borderColor: colors.accent, backgroundColor: colors.brand },
}));
