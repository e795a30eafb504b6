import memoize from 'lodash/memoize';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { lightTheme } from '../constants/theme';

export const ThemeContext = createContext(lightTheme);

export const useTheme = () => useContext(ThemeContext);

/** Returns a hook for a style sheet, which is built once for each theme. */
export function makeStyles(describe) {
  const sheetFor = memoize((theme) => StyleSheet.create(describe(theme)));
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
