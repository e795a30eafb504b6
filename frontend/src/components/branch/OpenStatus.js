import { getOpenStatus } from '@askaround/common/openStatus';
import { useTranslation } from 'react-i18next';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { formatDate } from '../../utils/format';
import { Text } from '../Text';

const TONES = {
  open: 'accent',
  openAllDay: 'accent',
  closingSoon: 'text',
  closed: 'danger',
  temporarilyClosed: 'danger',
};

function formatStatus({ state, date, day, time }, { t, i18n }) {
  if (state === 'temporarilyClosed') {
    return t('hours.status.temporarilyClosed', { date: formatDate(date, 'd MMM', i18n.language) });
  }
  if (day) return t('hours.status.opensOnDay', { day: t(`hours.shortDays.${day}`), time });
  const key = state === 'closed' && time ? 'opensToday' : state;
  return t(`hours.status.${key}`, { time: time === '00:00' ? t('hours.midnight') : time });
}

/** `getOpenStatus(branch, now)` with its `label`. Null when the hours are unknown. */
export function describeOpenStatus(branch, now, translation) {
  const status = branch && getOpenStatus(branch, now);
  return status ? { ...status, label: formatStatus(status, translation) } : null;
}

/** `describeOpenStatus`, kept current. */
export const useOpenStatus = (branch) =>
  describeOpenStatus(branch, useCurrentMinute(), useTranslation());

/** Renders a result of `useOpenStatus`, or nothing for null. Other props go to the Text. */
export function OpenStatusText({ status, ...textProps }) {
  if (!status) return null;
  return (
    <Text variant="tag" tone={TONES[status.state]} {...textProps}>
      {status.label}
    </Text>
  );
}

/** "Open until 20:00" or "Closed, opens Mon 08:00". */
export function OpenStatus({ branch, ...textProps }) {
  return <OpenStatusText status={useOpenStatus(branch)} {...textProps} />;
}
