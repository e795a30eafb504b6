import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { fonts } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { InputButton } from './InputButton';

/** The iOS picker is a 216 pt wheel, so the field shows its value and opens it in a sheet. */
export function PickerInput({ label, options, value, onChange }) {
  const { t } = useTranslation();
  const { dark, colors } = useTheme();
  const [isOpen, setOpen] = useState(false);
  const closeSheet = () => setOpen(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <InputButton label={label} text={selectedOption.label} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={label} onClose={closeSheet}>
          <Picker
            accessibilityLabel={label}
            selectedValue={value}
            onValueChange={onChange}
            themeVariant={dark ? 'dark' : 'light'}
            itemStyle={styles.item}
          >
            {options.map((option) => (
              <Picker.Item key={option.value} {...option} color={colors.text} />
            ))}
          </Picker>
          <Button label={t('common.done')} onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ item: { fontFamily: fonts.regular, fontSize: 20 } });
