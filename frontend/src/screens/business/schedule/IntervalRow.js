import { formatTime, MINUTES_PER_DAY } from '@askaround/common/schedule';
import range from 'lodash/range';
import union from 'lodash/union';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/Button';
import { Field } from '../../../components/form/Field';
import { PickerInput } from '../../../components/form/PickerInput';
import { Row, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';

const STEP_MINUTES = 15;
const TIMES = range(0, MINUTES_PER_DAY + 1, STEP_MINUTES).map(formatTime);
const OPENING_TIMES = TIMES.slice(0, -1);
const CLOSING_TIMES = TIMES.slice(1);

function TimePicker({ label, times, value, onChange }) {
  // A time from the API or from typed hours may lie between two steps.
  const options = union(times, [value])
    .sort()
    .map((time) => ({ value: time, label: time }));
  return (
    <Field label={label} grow>
      <PickerInput label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}

/** One opening and closing time. Without `onRemove` it can't be removed. */
export function IntervalRow({ value: [opens, closes], onChange, onRemove }) {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      <Row style={styles.row}>
        <TimePicker
          label={t('hours.editor.opens')}
          times={OPENING_TIMES}
          value={opens}
          onChange={(time) => onChange([time, closes])}
        />
        <TimePicker
          label={t('hours.editor.closes')}
          times={CLOSING_TIMES}
          value={closes}
          onChange={(time) => onChange([opens, time])}
        />
        {onRemove && (
          <IconButton
            icon="trash-outline"
            size={20}
            tone="muted"
            label={t('hours.editor.remove', { opens, closes })}
            onPress={onRemove}
          />
        )}
      </Row>
      {closes <= opens && (
        <Text variant="small" tone="muted">
          {t('hours.editor.overnight', { time: closes })}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-end' } });
