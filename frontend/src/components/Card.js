import { View } from 'react-native';
import { radius, space } from '../constants/theme';
import { makeStyles } from '../hooks/useTheme';
import { Tap } from './Tap';

/** A raised surface. With `onPress` it is one button, and must hold no other. */
export function Card({ gap = 'sm', style, ...rest }) {
  const Surface = rest.onPress ? Tap : View;
  return <Surface style={[useStyles().card, { gap: space[gap] }, style]} {...rest} />;
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  card: {
    padding: space.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
