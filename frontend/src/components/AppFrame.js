import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { useColorScheme, View } from 'react-native';
import { configureFonts, DefaultTheme, PaperProvider } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { COLUMN_WIDTH, darkTheme, fonts, lightTheme } from '../constants/theme';
import { useDoubleClickGuard } from '../hooks/useDoubleClickGuard';
import { useNativeColorScheme } from '../hooks/useNativeColorScheme';
import { makeStyles, ThemeContext } from '../hooks/useTheme';
import { CrashGuard } from './CrashGuard';
import { Prompts } from './Prompts';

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

function Column({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.window}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

/** Applies the theme, and keeps the app at phone width in a wide browser. */
export function AppFrame({ children }) {
  const deviceScheme = useColorScheme();
  const chosen = useSelector((state) => state.preferences.theme);
  const theme = (chosen === 'system' ? deviceScheme : chosen) === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => toPaperTheme(theme), [theme]);
  useNativeColorScheme(chosen);
  useDoubleClickGuard();
  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme}>
        <StatusBar style="light" />
        <Column>
          <CrashGuard>
            <Prompts>{children}</Prompts>
          </CrashGuard>
        </Column>
      </PaperProvider>
    </ThemeContext>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.line },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
}));
