import { Keyboard, StyleSheet, View } from 'react-native';
import { Tap } from '../Tap';
import { Input } from './TextField';

/** A button styled as a text input, for a value that is edited in a native picker. */
export function InputButton({ label, text, invalid, onPress }) {
  function openPicker() {
    // A handled tap does not blur the focused text input.
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Tap label={`${label}, ${text}`} onPress={openPicker}>
      <View aria-hidden style={styles.inert}>
        <Input readOnly value={text} invalid={invalid} />
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
