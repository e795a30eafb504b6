import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Stack } from '../Layout';
import { Text } from '../Text';
import { formatDayHours, formatDays, groupDays } from './scheduleText';

/** A branch's week as a small table, or its typed hours when it has no schedule. */
export function WeeklyHours({ branch: { schedule, hours } }) {
  const { t } = useTranslation();
  if (!schedule) {
    return hours ? (
      <Text variant="small" tone="muted">
        {hours}
      </Text>
    ) : null;
  }
  return (
    <Stack gap="xs">
      {groupDays(schedule).map(({ days, intervals }) => (
        <Row key={days[0]} spread style={styles.line}>
          <Text variant="small" tone="muted">
            {formatDays(days, t)}
          </Text>
          <Text variant="small" style={styles.times}>
            {formatDayHours(intervals, t)}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  times: { textAlign: 'right' },
});
