import { DAYS } from '@askaround/common/schedule';
import findKey from 'lodash/findKey';
import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { formatDayHours } from '../../../components/branch/scheduleText';
import { ChipGroup } from '../../../components/Chip';
import { Field } from '../../../components/form/Field';
import { Menu, MenuRow } from '../../../components/Menu';
import { Text } from '../../../components/Text';
import { DaySheet } from './DaySheet';
import { PRESETS } from './presets';

function DayRow({ day, intervals, onPress }) {
  const { t } = useTranslation();
  const hours = (
    <Text tone={intervals.length > 0 ? 'text' : 'muted'} style={styles.hours}>
      {formatDayHours(intervals, t)}
    </Text>
  );
  return <MenuRow title={t(`hours.days.${day}`)} end={hours} onPress={onPress} />;
}

/** A branch's `schedule`: a preset to start from, then a row for each day. */
export function ScheduleField({ form }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'schedule' });
  const [editedDay, setEditedDay] = useState(null);
  const schedule = field.value;

  function openDay(day) {
    Keyboard.dismiss();
    setEditedDay(day);
  }

  function closeDay(editedSchedule) {
    field.onChange(editedSchedule);
    setEditedDay(null);
  }

  return (
    <Field
      label={t('hours.editor.title')}
      hint={!schedule && t('hours.editor.hint')}
      error={fieldState.error?.message}
    >
      <ChipGroup
        label={t('hours.editor.presets.title')}
        options={Object.keys(PRESETS).map((value) => ({
          value,
          label: t(`hours.editor.presets.${value}`),
        }))}
        value={findKey(PRESETS, (preset) => isEqual(preset, schedule))}
        onChange={(name) => field.onChange(PRESETS[name])}
      />
      {schedule && (
        <Menu>
          {DAYS.map((day) => (
            <DayRow key={day} day={day} intervals={schedule[day]} onPress={() => openDay(day)} />
          ))}
        </Menu>
      )}
      {editedDay && <DaySheet schedule={schedule} day={editedDay} onClose={closeDay} />}
    </Field>
  );
}

const styles = StyleSheet.create({ hours: { textAlign: 'right' } });
