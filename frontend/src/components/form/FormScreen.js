import { useTranslation } from 'react-i18next';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { Button } from '../Button';
import { ErrorNotice } from '../Notice';
import { Screen } from '../Screen';
import { Text } from '../Text';

/** The button that sends a form, under the reason why the last try failed. */
export function SubmitButton({ form, ...button }) {
  return (
    <>
      <ErrorNotice error={form.error} retry={form.submit} />
      <Button busy={form.busy} onPress={form.submit} {...button} />
    </>
  );
}

/** A screen that is one form. It asks before closing on unsaved changes. */
export function FormScreen({ form, submitLabel, footer, ...screen }) {
  const { t } = useTranslation();
  useLeaveGuard(form);
  const hasErrors = Object.keys(form.formState.errors).length > 0;
  return (
    <Screen
      {...screen}
      footer={
        <>
          {footer}
          {hasErrors && (
            <Text variant="small" tone="danger" center>
              {t('common.checkFields')}
            </Text>
          )}
          <SubmitButton form={form} label={submitLabel ?? t('common.save')} />
        </>
      }
    />
  );
}
