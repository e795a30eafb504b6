import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { fonts, radius, space } from '../../constants/theme';
import { makeStyles, useTheme } from '../../hooks/useTheme';

/** A drop-down list on Android and web. `options` are `{value, label}`, with string values. */
export function PickerInput({ label, options, value, onChange }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={[styles.frame, isFocused && styles.focused]}>
      <Picker
        mode="dropdown"
        accessibilityLabel={label}
        selectedValue={value}
        onValueChange={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        dropdownIconColor={colors.muted}
        style={styles.picker}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} {...option} style={styles.item} />
        ))}
      </Picker>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    paddingRight: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  picker: {
    color: colors.text,
    // Android's spinner has its own padding and font.
    ...Platform.select({
      web: {
        minHeight: 46,
        paddingLeft: space.md,
        borderWidth: 0,
        outlineStyle: 'none',
        backgroundColor: colors.card,
        fontFamily: fonts.regular,
        fontSize: 16,
      },
    }),
  },
  item: { backgroundColor: colors.card, color: colors.text },
}));
