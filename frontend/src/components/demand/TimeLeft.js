import { useMinutesLeft } from '../../hooks/useDeadline';
import { useFormat } from '../../hooks/useFormat';
import { Text } from '../Text';

/** The time until the ISO time `deadline`, updated each minute. */
export function TimeLeft({ deadline }) {
  const format = useFormat();
  if (useMinutesLeft(deadline) === 0) return null;
  return (
    <Text variant="small" tone="muted" lines={1}>
      {format.left(deadline)}
    </Text>
  );
}
