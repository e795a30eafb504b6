import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';

/** Confirms a deletion, and stays open to show its error. `action` comes from `useAction`. */
export function DeletionSheet({ confirmLabel, action, disabled, ...sheetProps }) {
  const { t } = useTranslation();
  const footer = (
    <>
      <ErrorNotice {...action} />
      <Button
        kind="danger"
        label={confirmLabel}
        disabled={disabled}
        busy={action.busy}
        onPress={action.run}
      />
      <Button kind="secondary" label={t('common.cancel')} onPress={sheetProps.onClose} />
    </>
  );
  return <Sheet {...sheetProps} footer={footer} />;
}
