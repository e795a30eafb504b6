import { View } from 'react-native';
import { space, TOUCH_SIZE } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';

/** The row of actions at the foot of a product's or branch's card. */
export function CardFooter({ children }) {
  return <View style={useStyles().footer}>{children}</View>;
}

const useStyles = makeStyles(({ colors }) => ({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
