import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { formatSpan } from '../utils/format';
import { subscribeToMinute } from './useCurrentMinute';

const MINUTE_MS = 60_000;

/** The age of `time`, such as "5 minutes ago". Re-renders when that text changes. */
export function useTimeAgo(time) {
  const { t, i18n } = useTranslation();
  return useSyncExternalStore(subscribeToMinute, () =>
    Date.now() - new Date(time) < MINUTE_MS
      ? t('common.justNow')
      : formatSpan(time, i18n.language, { addSuffix: true }),
  );
}
