import { ALL_DAY, createSchedule, DAYS, MAX_INTERVALS_PER_DAY } from '@askaround/common/schedule';
import sortBy from 'lodash/sortBy';
import without from 'lodash/without';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isAllDay } from '../../../components/branch/scheduleText';
import { Button, TextButton } from '../../../components/Button';
import { ChipGroup } from '../../../components/Chip';
import { Field } from '../../../components/form/Field';
import { Sheet } from '../../../components/Sheet';
import { IntervalRow } from './IntervalRow';
import { addInterval } from './intervals';

const MODES = ['open', 'allDay', 'closed'];
const DEFAULT_INTERVALS = [['09:00', '17:00']];

function getMode(intervals) {
  if (intervals.length === 0) return 'closed';
  return intervals.some(isAllDay) ? 'allDay' : 'open';
}

function IntervalList({ value, onChange }) {
  const { t } = useTranslation();
  const extended = value.length < MAX_INTERVALS_PER_DAY && addInterval(value);
  const replaceAt = (index, ...intervals) =>
    onChange([...value.slice(0, index), ...intervals, ...value.slice(index + 1)]);
  return (
    <>
      {value.map((interval, index) => (
        <IntervalRow
          key={index}
          value={interval}
          onChange={(changed) => replaceAt(index, changed)}
          onRemove={value.length > 1 ? () => replaceAt(index) : undefined}
        />
      ))}
      {extended && (
        <TextButton icon="add" label={t('hours.editor.add')} onPress={() => onChange(extended)} />
      )}
    </>
  );
}

/** Edits one day of `schedule`, and copies it to others. Closing the sheet keeps the edits. */
export function DaySheet({ schedule, day, onClose }) {
  const { t } = useTranslation();
  const [mode, setMode] = useState(getMode(schedule[day]));
  const [intervals, setIntervals] = useState(mode === 'open' ? schedule[day] : DEFAULT_INTERVALS);
  const [copiedDays, setCopiedDays] = useState([]);

  function closeSheet() {
    const edited = { open: sortBy(intervals, 0), allDay: [ALL_DAY], closed: [] }[mode];
    const editedDays = [day, ...copiedDays];
    onClose(createSchedule((each) => (editedDays.includes(each) ? edited : schedule[each])));
  }

  return (
    <Sheet
      title={t(`hours.days.${day}`)}
      onClose={closeSheet}
      footer={<Button label={t('common.done')} onPress={closeSheet} />}
    >
      <ChipGroup
        label={t(`hours.days.${day}`)}
        options={MODES.map((value) => ({ value, label: t(`hours.editor.modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {mode === 'open' && <IntervalList value={intervals} onChange={setIntervals} />}
      <Field label={t('hours.editor.copyTo')}>
        <ChipGroup
          label={t('hours.editor.copyTo')}
          options={without(DAYS, day).map((value) => ({
            value,
            label: t(`hours.shortDays.${value}`),
          }))}
          value={copiedDays}
          onChange={setCopiedDays}
        />
      </Field>
    </Sheet>
  );
}
