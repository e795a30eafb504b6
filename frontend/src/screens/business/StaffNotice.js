import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';

/** Tells an owner that staff have hidden their "product" or "business", and why. */
export function StaffNotice({ subject, reason }) {
  const { t } = useTranslation();
  const lines = [t(`business.staff.${subject}`), reason && t('business.staff.reason', { reason })];
  return <Notice tint="red" icon="eye-off-outline" text={lines.filter(Boolean).join('\n')} />;
}
