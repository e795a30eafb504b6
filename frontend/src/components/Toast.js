import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { radius, space } from '../constants/theme';
import { PaperTheme } from './PaperTheme';

const TOAST_MS = 5000;
const ABOVE_TABS = 80;

/** Kept in its own module so that Paper's Snackbar is not evaluated at start-up. */
export function Toast({ message, onDismiss }) {
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  return (
    <PaperTheme>
      <Snackbar
        visible
        duration={TOAST_MS}
        onDismiss={onDismiss}
        pointerEvents="none"
        wrapperStyle={{ bottom: ABOVE_TABS + keyboardHeight }}
        style={styles.toast}
      >
        {message}
      </Snackbar>
    </PaperTheme>
  );
}

const styles = StyleSheet.create({
  toast: { marginHorizontal: space.lg, borderRadius: radius.md },
});
