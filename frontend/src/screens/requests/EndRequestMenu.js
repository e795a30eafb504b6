import { useTranslation } from 'react-i18next';
import { Stack } from '../../components/Layout';
import { Menu, MenuRow } from '../../components/Menu';
import { ErrorNotice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/usePrompts';
import { useEndRequestMutation } from '../../services/requestsApi';

const ACTIONS = {
  close: { icon: 'checkmark-done-outline' },
  cancel: { icon: 'close-circle-outline', tone: 'danger' },
};

export function EndRequestMenu({ request: { id } }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [endRequest] = useEndRequestMutation();
  const end = useAction((action) => endRequest({ id, action }).unwrap());

  async function confirmAndEnd(action) {
    const isConfirmed = await confirm({
      title: t(`requests.${action}.title`),
      text: t('requests.endWarning'),
      action: t(`requests.${action}.action`),
      dismiss: t('requests.keep'),
      danger: action === 'cancel',
    });
    if (isConfirmed) await end.run(action);
  }

  return (
    <Stack gap="sm">
      <ErrorNotice {...end} />
      <Menu>
        {Object.entries(ACTIONS).map(([action, rowProps]) => (
          <MenuRow
            key={action}
            title={t(`requests.${action}.action`)}
            detail={t(`requests.${action}.detail`)}
            arrow={false}
            disabled={end.busy}
            onPress={() => confirmAndEnd(action)}
            {...rowProps}
          />
        ))}
      </Menu>
    </Stack>
  );
}
