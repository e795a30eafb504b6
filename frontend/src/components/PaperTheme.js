import { useMemo } from 'react';
import { configureFonts, DefaultTheme, ThemeProvider } from 'react-native-paper';
import { fonts } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

// Paper's Babel plugin has no path for MD3DarkTheme, so importing it would bundle all of Paper.
function toPaperTheme({ dark, colors }) {
  return {
    ...DefaultTheme,
    dark,
    fonts: configureFonts({ config: { fontFamily: fonts.regular, letterSpacing: 0 } }),
    colors: {
      ...DefaultTheme.colors,
      primary: colors.accent,
      background: colors.page,
      surface: colors.card,
      onSurface: colors.text,
      inverseSurface: colors.text,
      inverseOnSurface: colors.card,
      error: colors.danger,
    },
  };
}

/** Wraps each Paper component instead of the root, so that Paper is not evaluated at start-up. */
export function PaperTheme({ children }) {
  const theme = useTheme();
  const paperTheme = useMemo(() => toPaperTheme(theme), [theme]);
  return <ThemeProvider theme={paperTheme}>{children}</ThemeProvider>;
}
