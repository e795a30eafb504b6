import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Stack } from '../Layout';
import { Text } from '../Text';

/** The label above an input, and its hint or error beneath. */
export function Field({ label, optional, hint, error, grow, children }) {
  const { t } = useTranslation();
  useAnnouncement(error);
  return (
    <Stack gap="xs" grow={grow}>
      <Text variant="label">{optional ? t('common.optional', { label }) : label}</Text>
      {children}
      {Boolean(error) && (
        <Text variant="small" tone="danger" role="alert">
          {error}
        </Text>
      )}
      {Boolean(hint) && (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}
