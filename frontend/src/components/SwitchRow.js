import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { MenuRow } from './Menu';
import { PaperTheme } from './PaperTheme';

/** The whole row is the control, since the switch alone is too small for a thumb. */
export function SwitchRow({ value, onChange, ...row }) {
  const end = (
    <View inert aria-hidden style={styles.inert}>
      <PaperTheme>
        <Switch value={value} />
      </PaperTheme>
    </View>
  );
  return (
    <MenuRow
      {...row}
      role="switch"
      label={row.title}
      aria-checked={value}
      arrow={false}
      end={end}
      onPress={() => onChange(!value)}
    />
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
