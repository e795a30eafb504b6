import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useDeleteAccountMutation } from '../services/accountApi';
import { signedOut } from '../store/sessionSlice';
import { useAction } from './useAction';
import { useConfirm, useToast } from './usePrompts';
import { useMe } from './useSession';

export function useAccountDeletion() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const { id, creditBalance } = useMe();
  const [deleteAccount] = useDeleteAccountMutation();
  return useAction(async () => {
    const isSure = await confirm({
      title: t('account.delete.title'),
      text: t('account.delete.text', { credits: t('common.credits', { count: creditBalance }) }),
      action: t('account.delete.confirm'),
      danger: true,
    });
    if (!isSure) return;
    await deleteAccount().unwrap();
    dispatch(signedOut({ forGood: true, userId: id }));
    toast(t('account.delete.done'));
  });
}
