import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../hooks/useTheme';
import { dayOf } from '../../utils/days';
import { Button } from '../Button';
import { InputButton } from '../form/InputButton';
import { Sheet } from '../Sheet';

/** Opens the phone's own calendar. Days are text, such as "2027-03-01". */
export function DayInput({ label, value, first, last, invalid, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { dark, colors } = useTheme();
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  const shown = format.date(value);
  const calendar = {
    value: parseISO(value),
    minimumDate: parseISO(first),
    maximumDate: last && parseISO(last),
    onValueChange: (_event, date) => onChange(dayOf(date)),
  };
  const open = () =>
    Platform.OS === 'android' ? DateTimePickerAndroid.open(calendar) : setOpen(true);

  return (
    <>
      <InputButton label={label} text={shown} invalid={invalid} onPress={open} />
      {isOpen && (
        <Sheet title={label} onClose={close}>
          <DateTimePicker
            {...calendar}
            display="inline"
            locale={format.language}
            accentColor={colors.accent}
            themeVariant={dark ? 'dark' : 'light'}
            style={styles.calendar}
          />
          <Button label={t('common.done')} onPress={close} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
