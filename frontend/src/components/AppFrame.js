import { StatusBar } from 'expo-status-bar';
import { useColorScheme, View } from 'react-native';
import { useSelector } from 'react-redux';
import { COLUMN_WIDTH, darkTheme, lightTheme } from '../constants/theme';
import { useDoubleClickGuard } from '../hooks/useDoubleClickGuard';
import { useNativeColorScheme } from '../hooks/useNativeColorScheme';
import { makeStyles, ThemeContext } from '../hooks/useTheme';
import { CrashGuard } from './CrashGuard';
import { Prompts } from './Prompts';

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
  useNativeColorScheme(chosen);
  useDoubleClickGuard();
  return (
    <ThemeContext value={theme}>
      <StatusBar style="light" />
      <Column>
        <CrashGuard>
          <Prompts>{children}</Prompts>
        </CrashGuard>
      </Column>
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
