import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './usePrompts';

/** Asks before a screen closes on typed text, unless saving the form is what closes it. */
export function useLeaveGuard(form) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(form.formState.isDirty, async ({ data }) => {
    const mayLeave =
      form.isSaving() ||
      (await confirm({
        title: t('common.discard.title'),
        text: t('common.discard.text'),
        action: t('common.discard.action'),
        dismiss: t('common.discard.keep'),
        danger: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });
}
